import { selectPresence } from '@versicle/core/live';
import { selectIsVolunteer } from '@versicle/core/session';
import { useAppSelector } from '@versicle/core/store';
import clsx from 'clsx';
import { Settings, Users } from 'lucide-react';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { NavLink, useMatch, useNavigate } from 'react-router';
import { paths } from '../paths';
import { Button, IconButton, LogoTile, Text } from '../ui';
import { ConnectionPill } from './ConnectionPill';
import { RoomMenu } from './RoomMenu';
import styles from './TopBar.module.css';

const ownerSections = ['live', 'library', 'playlists', 'displays', 'styles', 'report'] as const;
const volunteerSections = ['live', 'library', 'playlists', 'displays'] as const;

export function TopBar(): ReactElement {
  const { t } = useTranslation('panel');
  const navigate = useNavigate();
  const sections = useAppSelector(selectIsVolunteer) ? volunteerSections : ownerSections;
  const followerCount = useAppSelector(state => selectPresence(state).followerCount);
  const parentSection = useMatch(`${paths.import}/*`) && 'library';
  return (
    <header className={styles.bar}>
      <div className={styles.side}>
        <LogoTile size={36} />
        <Text variant="heading" className={styles.wordmark}>
          Versicle
        </Text>
        <RoomMenu />
      </div>
      <nav className={styles.navigation}>
        {sections.map(section => (
          <NavLink
            key={section}
            to={paths[section]}
            className={({ isActive }) =>
              clsx(styles.link, (isActive || section === parentSection) && styles.active)
            }
          >
            {t(`sections.${section}`)}
          </NavLink>
        ))}
      </nav>
      <div className={styles.side}>
        <ConnectionPill />
        <Button
          icon={Users}
          className={styles.followers}
          aria-label={t('followerCount', { count: followerCount })}
          onClick={() => navigate(paths.share)}
        >
          {followerCount}
        </Button>
        <IconButton
          icon={Settings}
          label={t('sections.settings')}
          onClick={() => navigate(paths.settings)}
        />
      </div>
    </header>
  );
}
