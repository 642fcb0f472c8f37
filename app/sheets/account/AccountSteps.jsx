import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button } from '../../../components/Button.jsx';
import { NoticeBox } from '../../../components/NoticeBox.jsx';
import { UnderlinedTabs } from '../../../components/UnderlinedTabs.jsx';
import { useSession } from '../../appContext.js';
import { ProviderButtons } from './ProviderButtons.jsx';
import { StepForm } from './StepForm.jsx';

export function AccountSteps({ accountForm }) {
  const { form, step, stepName, showStep, submitForm } = accountForm;
  const { t } = useTranslation();
  const isMailUnavailable = useSession((session) => session.serverConfig?.mailAvailable === false);
  // The key gives each step new native inputs, so that autofill reads their hints again.
  const stepForm = <StepForm key={stepName} form={form} step={step} onSubmit={submitForm} />;

  function renderStepLink(label, targetStepName) {
    return (
      <Button isCompact variant="plain" label={label} onPress={() => showStep(targetStepName)} />
    );
  }

  if (step.isReset) {
    return (
      <>
        {isMailUnavailable ? <NoticeBox message={t('account.resetUnavailable')} /> : stepForm}
        <View className="-mt-2 flex-row flex-wrap justify-center">
          {stepName === 'newPassword' && renderStepLink(t('account.requestNewCode'), 'requestCode')}
          {renderStepLink(t('account.backToSignIn'), 'signIn')}
        </View>
      </>
    );
  }
  return (
    <>
      <UnderlinedTabs
        labelsByValue={{ create: t('account.create'), signIn: t('account.signIn') }}
        selectedValue={stepName}
        onSelect={showStep}
      />
      {stepForm}
      {stepName === 'signIn' && (
        <View className="-my-2">{renderStepLink(t('account.forgotPassword'), 'requestCode')}</View>
      )}
      <ProviderButtons />
    </>
  );
}
