import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { SettingsRow } from '../../../components/SettingsRow.jsx';
import { DeletionDialog } from '../../sheets/account/DeletionDialog.jsx';

export function GuestDeletionRow() {
  const { t } = useTranslation();
  const [isDialogOpen, setIsDialogOpen] = useState(false);

  return (
    <>
      <SettingsRow
        isDestructive
        role="button"
        icon="trash-2"
        title={t('account.deleteGuest')}
        onPress={() => setIsDialogOpen(true)}
      />
      {isDialogOpen && <DeletionDialog userKind="guest" onClose={() => setIsDialogOpen(false)} />}
    </>
  );
}
