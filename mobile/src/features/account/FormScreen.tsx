import { useNavigation } from '@react-navigation/native';
import type { FormSubmission } from '@versicle/core/forms';
import { spacing } from '@versicle/core/theme';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import {
  Button,
  Card,
  commonStyles,
  Header,
  Notice,
  Screen,
  Text,
  useIsKeyboardOpen,
} from '../../ui';

interface FormScreenProps {
  title: string;
  heading?: string;
  message: string;
  form: FormSubmission;
  submitLabel: string;
  isDestructive?: boolean;
  /** Shown below the fields. */
  secondaryAction?: ReactNode;
  /** The fields. */
  children: ReactNode;
}

/** A short form whose submit button stays above the keyboard. */
export function FormScreen({
  title,
  heading,
  message,
  form,
  submitLabel,
  isDestructive = false,
  secondaryAction,
  children,
}: FormScreenProps): ReactElement {
  const navigation = useNavigation();
  // Makes space for the last field's error. The warning of a destructive form always shows.
  const isIntroductionHidden = useIsKeyboardOpen() && !isDestructive;
  return (
    <Screen
      header={<Header title={title} onBack={navigation.goBack} />}
      footer={
        <>
          {form.submitError ? <Notice tone="error" message={form.submitError} /> : null}
          <Button
            label={submitLabel}
            variant={isDestructive ? 'destructive' : 'primary'}
            isLoading={form.isSubmitting}
            onPress={form.submit}
          />
        </>
      }
    >
      <View style={[styles.introduction, isIntroductionHidden && commonStyles.hidden]}>
        {heading ? <Text variant="title">{heading}</Text> : null}
        <Text color="textMuted">{message}</Text>
      </View>
      {children ? <Card style={styles.fields}>{children}</Card> : null}
      {secondaryAction}
    </Screen>
  );
}

const styles = StyleSheet.create({
  introduction: { gap: spacing.sm, paddingHorizontal: spacing.sm, paddingVertical: spacing.md },
  fields: { gap: spacing.lg },
});
