import { useNavigation } from '@react-navigation/native';
import { selectIsSessionRevoked, startGuestSession } from '@versicle/core/session';
import { useAppDispatch, useAppSelector } from '@versicle/core/store';
import { fontSizes } from '@versicle/core/theme';
import { Wordmark } from '@versicle/native-ui/brand';
import Server from 'lucide-react-native/icons/server';
import type { ReactElement } from 'react';
import { Trans, useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { Button, commonStyles, IconButton, Notice, Screen, Text, useIsShortWindow } from '../../ui';
import { welcomeStyles } from './welcomeStyles';

/** The narrowest window in which the headline's longest line fits at the display size. */
const FULL_HEADLINE_WIDTH = 390;

export function WelcomeScreen(): ReactElement {
  const { t } = useTranslation('welcome');
  const navigation = useNavigation();
  const dispatch = useAppDispatch();
  const isSessionRevoked = useAppSelector(selectIsSessionRevoked);
  const isShort = useIsShortWindow();
  const fontSize =
    fontSizes.display * Math.min(1, useWindowDimensions().width / FULL_HEADLINE_WIDTH);
  const actions = (
    <View style={[welcomeStyles.actions, isShort && commonStyles.fill]}>
      {isSessionRevoked && <Notice message={t('sessionRevoked')} />}
      <Button label={t('getStarted')} onPress={() => dispatch(startGuestSession())} />
      <Button
        label={t('signIn')}
        variant="secondary"
        onPress={() => navigation.navigate('SignIn')}
      />
      <Button
        label={t('joinRoom')}
        variant="link"
        onPress={() => navigation.navigate('JoinRoom')}
      />
    </View>
  );

  return (
    <Screen
      isFullWidth
      header={
        <IconButton
          icon={Server}
          label={t('serverAddress')}
          variant="muted"
          style={welcomeStyles.headerButton}
          onPress={() => navigation.navigate('ServerAddress')}
        />
      }
      footer={!isShort && actions}
    >
      <View style={[styles.columns, isShort && commonStyles.row]}>
        <View style={[welcomeStyles.content, isShort && styles.sideContent]}>
          <Wordmark />
          <Text role="heading" variant="display" allowFontScaling={false} style={{ fontSize }}>
            <Trans
              t={t}
              i18nKey="headline"
              components={{
                accent: (
                  <Text
                    variant="display"
                    color="primary"
                    allowFontScaling={false}
                    style={{ fontSize }}
                  />
                ),
              }}
            />
          </Text>
          <Text color="textMuted" maxFontSizeMultiplier={1.5} style={welcomeStyles.message}>
            {t('tagline')}
          </Text>
        </View>
        {isShort && actions}
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  columns: { flexGrow: 1 },
  sideContent: { flexGrow: 0, width: FULL_HEADLINE_WIDTH, paddingVertical: 0 },
});
