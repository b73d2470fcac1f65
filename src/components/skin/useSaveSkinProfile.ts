import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';

import { useAppState } from '../../state/AppStateContext';
import { saveSkinProfile, type SkinProfileDraft } from '../../state/skinProfile/saveSkinProfile';
import { SKIN_TYPE_NUMERALS } from '../format/quantityFormat';
import { useToast } from '../toast/useToast';
import { useGoBack } from '../ui/useGoBack';

/** Saves one profile however often it is tried, then returns to the screen that asked for it. */
export function useSaveSkinProfile() {
  const appState = useAppState();
  const goBack = useGoBack();
  const showToast = useToast();
  const [id] = useState(appState.services.createId);
  const { mutate, isPending, isSuccess, error } = useMutation({
    mutationFn: (draft: SkinProfileDraft) => saveSkinProfile(appState, draft),
  });

  function saveProfile(draft: Omit<SkinProfileDraft, 'id'>) {
    mutate(
      { ...draft, id },
      {
        onSuccess() {
          goBack();
          showToast(`Skin type ${SKIN_TYPE_NUMERALS[draft.fitzpatrick]} saved`);
        },
      },
    );
  }

  return { saveProfile, isSaving: isPending || isSuccess, error };
}
