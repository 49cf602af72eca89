import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';
import { useDispatch, useSelector } from 'react-redux';

import { useAsyncAction } from '../../hooks/useAsyncAction';
import { useServices } from '../../hooks/useServices';
import { createProfileSchema, getProfileFormValues } from '../../lib/profileForm';
import { selectCurrentDate } from '../../redux/deviceSlice';
import { selectProfile } from '../../redux/recordSelectors';
import { updateProfile } from '../../redux/recordThunks';

export function useProfileForm() {
  const dispatch = useDispatch();
  const { haptics } = useServices();
  const profile = useSelector(selectProfile);
  const currentDate = useSelector(selectCurrentDate);
  const {
    control,
    handleSubmit,
    formState: { isDirty, isSubmitSuccessful },
  } = useForm({
    resolver: zodResolver(createProfileSchema(currentDate)),
    defaultValues: getProfileFormValues(profile),
  });

  const [submitForm, isSaving] = useAsyncAction(
    handleSubmit(async (fields) => {
      await dispatch(updateProfile(fields));
      haptics.playSuccess();
    }),
  );

  return {
    control,
    isDirty,
    isSaving,
    isSaved: isSubmitSuccessful,
    saveProfile: () => submitForm(),
  };
}
