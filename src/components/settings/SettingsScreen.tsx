import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { LANGUAGES, LANGUAGE_NAMES } from '../../constants/languages';
import { useActions, useAppState, useFormatter } from '../../hooks/useAppStore';
import { useOverlay } from '../../hooks/useOverlay';
import { getProjectName } from '../../lib/i18n/airText';
import { selectActiveProject } from '../../store/selectors';
import { RowCard, SectionTitle } from '../controls/Card';
import { ListRow } from '../controls/ListRow';
import { MenuSheet } from '../overlays/MenuSheet';
import { ProjectFileRows } from '../projects/ProjectFileRows';
import { Screen } from '../shell/Screen';
import { ScrollBody } from '../shell/ScrollBody';
import { ActiveSiteFields } from './ActiveSiteFields';
import { UnitSettingsCard } from './UnitSettingsCard';

export function SettingsScreen(): ReactElement {
  const formatter = useFormatter();
  const { translate } = formatter;
  const { updateSettings } = useActions();
  const overlay = useOverlay();
  const project = useAppState(selectActiveProject);

  function openLanguages(): void {
    overlay.open(
      <MenuSheet
        title={translate('settings.language')}
        items={LANGUAGES.map((language) => ({
          title: LANGUAGE_NAMES[language],
          selection: { role: 'radio', isChecked: language === formatter.language },
          onPress: () => updateSettings({ language }),
        }))}
      />,
    );
  }

  const projectSettings = (
    <>
      <SectionTitle>{`${translate('project.title')}: ${getProjectName(project, formatter)}`}</SectionTitle>
      <ActiveSiteFields key={project.id} />
      <ProjectFileRows />
    </>
  );

  return (
    <Screen title={translate('tab.settings')} hasProjectChip={false}>
      <ScrollBody secondColumn={projectSettings}>
        <RowCard>
          <ListRow
            title={translate('settings.language')}
            icon="translate"
            value={LANGUAGE_NAMES[formatter.language]}
            hasChevron
            onPress={openLanguages}
          />
          <ListRow
            title={translate('about.title')}
            icon="information-outline"
            hasChevron
            onPress={() => router.push('/settings/about')}
          />
        </RowCard>
        <SectionTitle>{translate('settings.units')}</SectionTitle>
        <UnitSettingsCard />
      </ScrollBody>
    </Screen>
  );
}
