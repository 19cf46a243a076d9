import { useState } from "react";
import { useForm } from "react-hook-form";
import { useDispatch, useSelector } from "react-redux";

import AppText from "../../components/common/AppText";
import Button from "../../components/common/Button";
import DiscardDialog from "../../components/common/DiscardDialog";
import Notice from "../../components/common/Notice";
import ScreenLayout from "../../components/common/ScreenLayout";
import ContactFields from "../../components/contacts/ContactFields";
import RemoveContactsButton from "../../components/contacts/RemoveContactsButton";
import { ROUTES } from "../../constant/routes";
import { useLocale } from "../../hooks/useLocale";
import { useUnsavedChangesGuard } from "../../hooks/useUnsavedChangesGuard";
import {
  contactsChanged,
  selectContacts,
  selectContactsStatus,
} from "../../store/contacts/contactsSlice";
import { selectOwnProfile } from "../../store/profiles/profilesSlice";
import { saveChange } from "../../store/saveChange";
import { snackbarShown } from "../../store/session/sessionSlice";
import { synchronize } from "../../store/sync/synchronize";
import { selectIsOffline } from "../../store/sync/syncStatusSlice";
import { normalizeEmailAddress } from "../../utils/emailAddress";
import { formatPhoneNumber, normalizePhoneNumber } from "../../utils/phoneNumber";

/** With `route.params.reportParams`, saving goes on to the report form. */
const ContactDetailsScreen = ({ route, navigation }) => {
  const reportParams = route.params?.reportParams;
  const { t } = useLocale();
  const dispatch = useDispatch();
  const contacts = useSelector(selectContacts);
  const status = useSelector(selectContactsStatus);
  const profile = useSelector(selectOwnProfile);
  const isOffline = useSelector(selectIsOffline);
  const [hasSaveFailed, setHasSaveFailed] = useState(false);
  const { control, handleSubmit, formState } = useForm({
    defaultValues: {
      phone: contacts ? formatPhoneNumber(contacts.phone) : "",
      email: contacts?.email ?? "",
    },
  });
  const { allowLeaving, dialogProps } = useUnsavedChangesGuard(formState.isDirty);

  const saveContacts = async (details) => {
    try {
      await dispatch(saveChange(contactsChanged(details)));
    } catch {
      setHasSaveFailed(true);
      return;
    }
    dispatch(snackbarShown(t(details ? "contacts.saved" : "contacts.remove.done")));
    dispatch(synchronize());
    allowLeaving();
    if (reportParams) navigation.replace(ROUTES.reportForm, reportParams);
    else navigation.goBack();
  };

  const handleSave = handleSubmit(({ phone, email }) =>
    saveContacts({ phone: normalizePhoneNumber(phone), email: normalizeEmailAddress(email) }),
  );

  const footer = (
    <>
      {hasSaveFailed && <Notice isAlert tone="danger" text={t("common.saveFailed")} />}
      <Button
        title={t(reportParams ? "contacts.saveAndContinue" : "common.save")}
        isLoading={formState.isSubmitting}
        onPress={handleSave}
      />
    </>
  );

  return (
    <ScreenLayout title={t("contacts.title")} subtitle={profile?.displayName} footer={footer}>
      <AppText color="secondaryText">
        {t(reportParams ? "contacts.beforeReport" : "contacts.introduction")}
      </AppText>
      {status === "rejected" && <Notice isAlert tone="danger" text={t("contacts.rejected")} />}
      {status === "pending" && isOffline && (
        <Notice icon="cloud-upload-outline" text={t("contacts.pending")} />
      )}
      <ContactFields control={control} onSubmit={handleSave} />
      {contacts && !reportParams && <RemoveContactsButton onRemove={() => saveContacts(null)} />}
      <DiscardDialog {...dialogProps} />
    </ScreenLayout>
  );
};

export default ContactDetailsScreen;
