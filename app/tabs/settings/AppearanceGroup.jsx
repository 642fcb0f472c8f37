import { useTranslation } from 'react-i18next';
import { AccentChooser } from '../../../components/AccentChooser.jsx';
import { DividedPanel } from '../../../components/DividedPanel.jsx';
import { PillGroup } from '../../../components/PillGroup.jsx';
import { SettingsRow } from '../../../components/SettingsRow.jsx';
import { useSetting } from './useSetting.js';

export function AppearanceGroup() {
  const { t } = useTranslation();
  const [theme, setTheme] = useSetting('theme');
  const [accent, setAccent] = useSetting('accent');

  return (
    <DividedPanel heading={t('settings.appearance')}>
      <SettingsRow icon="moon" title={t('settings.theme')}>
        <PillGroup
          label={t('settings.theme')}
          labelsByValue={{
            system: t('settings.themes.system'),
            light: t('settings.themes.light'),
            dark: t('settings.themes.dark'),
          }}
          selectedValue={theme}
          onSelect={setTheme}
        />
      </SettingsRow>
      <SettingsRow icon="droplet" title={t('settings.accent')}>
        <AccentChooser
          label={t('settings.accent')}
          labelsByAccent={{
            magenta: t('settings.accents.magenta'),
            blue: t('settings.accents.blue'),
            orange: t('settings.accents.orange'),
            green: t('settings.accents.green'),
            teal: t('settings.accents.teal'),
            pink: t('settings.accents.pink'),
            amber: t('settings.accents.amber'),
            indigo: t('settings.accents.indigo'),
          }}
          selectedAccent={accent}
          onSelect={setAccent}
        />
      </SettingsRow>
    </DividedPanel>
  );
}
