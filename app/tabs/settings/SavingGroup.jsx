import { useTranslation } from 'react-i18next';
import { DividedPanel } from '../../../components/DividedPanel.jsx';
import { PillGroup } from '../../../components/PillGroup.jsx';
import { SettingsRow } from '../../../components/SettingsRow.jsx';
import { SwitchRow } from '../../../components/SwitchRow.jsx';
import { useServices } from '../../appContext.js';
import { useQualityLabels } from '../../useQualityLabels.js';
import { useSetting } from './useSetting.js';

export function SavingGroup() {
  const { t } = useTranslation();
  const { transfer } = useServices();
  const [defaultQuality, setDefaultQuality] = useSetting('defaultQuality');
  const [wifiOnly, setWifiOnly] = useSetting('wifiOnly');
  const qualityLabels = useQualityLabels();

  return (
    <DividedPanel heading={t('settings.saving')}>
      <SettingsRow
        icon="film"
        title={t('settings.defaultQuality')}
        note={
          defaultQuality === 'ask' ? t('settings.askQualityNote') : t('settings.fixedQualityNote')
        }
      >
        <PillGroup
          label={t('settings.defaultQuality')}
          labelsByValue={{ ask: t('settings.askQuality'), ...qualityLabels }}
          selectedValue={defaultQuality}
          onSelect={setDefaultQuality}
        />
      </SettingsRow>
      {transfer.supportsWifiOnly && (
        <SwitchRow
          icon="wifi"
          title={t('settings.wifiOnly')}
          note={t('settings.wifiOnlyNote')}
          value={wifiOnly}
          onValueChange={setWifiOnly}
        />
      )}
    </DividedPanel>
  );
}
