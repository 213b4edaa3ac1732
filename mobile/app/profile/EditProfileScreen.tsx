import type { Profile } from '@bramble/core';
import { zodResolver } from '@hookform/resolvers/zod';
import { useNavigation } from '@react-navigation/native';
import { useEffect, type ReactNode } from 'react';
import { useController, useForm, useWatch } from 'react-hook-form';

import { AvatarField } from './AvatarField';
import { HomeNeighbourhoodField } from './HomeNeighbourhoodField';
import { PROFILE_FORM_FIELDS, profileFormSchema, type ProfileFormValues } from './profileForm';
import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { DiscardGuard } from '../../components/DiscardGuard';
import { FormTextField } from '../../components/FormTextField';
import { Screen } from '../../components/Screen';
import { StackHeader } from '../../components/StackHeader';
import { useAsyncAction } from '../../lib/hooks/useAsyncAction';
import { useProfile, useUpdatePreference } from '../../lib/hooks/useMember';
import { translate } from '../../lib/i18n';
import { getValidationMessage } from '../../lib/i18n/validationMessages';
import { DISPLAY_NAME_FIELD_PROPS } from '../auth/fieldProps';

interface ProfileFormProps {
  profile: Profile;
}

function ProfileForm({ profile }: ProfileFormProps): ReactNode {
  const navigation = useNavigation();
  const updatePreference = useUpdatePreference();
  const { control, handleSubmit, formState } = useForm<ProfileFormValues>({
    resolver: zodResolver(profileFormSchema, { error: getValidationMessage }),
    defaultValues: profileFormSchema.parse(profile),
  });
  const { dirtyFields, isDirty, isSubmitSuccessful } = formState;
  const displayName = useWatch({ control, name: 'displayName' });
  const avatar = useController({ control, name: 'avatarUrl' }).field;
  const home = useController({ control, name: 'homeNeighbourhoodId' }).field;
  const submission = useAsyncAction(handleSubmit(saveChangedFields));

  function saveChangedFields(values: ProfileFormValues): void {
    const changedFields = PROFILE_FORM_FIELDS.filter((field) => dirtyFields[field]);
    changedFields.forEach((field) => updatePreference(field, values[field]));
  }

  // Runs after the render that disables DiscardGuard.
  useEffect(() => {
    if (isSubmitSuccessful) {
      navigation.goBack();
    }
  }, [isSubmitSuccessful, navigation]);

  return (
    <Screen
      header={<StackHeader title={translate('profile.edit.title')} />}
      layout="scroll"
      footer={<Button label={translate('profile.edit.save')} onPress={submission.run} />}
    >
      <AvatarField displayName={displayName} avatarUrl={avatar.value} onChange={avatar.onChange} />
      <FormTextField
        {...DISPLAY_NAME_FIELD_PROPS}
        control={control}
        name="displayName"
        enterKeyHint="done"
      />
      <HomeNeighbourhoodField neighbourhoodId={home.value} onChange={home.onChange} />
      <AppText variant="caption" color="textSecondary">
        {translate('profile.edit.email', { email: profile.email })}
      </AppText>
      <DiscardGuard hasUnsavedChanges={isDirty && !isSubmitSuccessful} />
    </Screen>
  );
}

export function EditProfileScreen(): ReactNode {
  const profile = useProfile();
  // The profile is null only while the account is being deleted from another phone.
  return profile && <ProfileForm profile={profile} />;
}
