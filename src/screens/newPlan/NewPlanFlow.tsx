import { useMutation } from '@tanstack/react-query';
import { useNavigation } from 'expo-router';
import { useEffect, useState } from 'react';

import { describeError } from '../../components/describeError';
import { ActionButton } from '../../components/ui/ActionButton';
import { NoticeBanner } from '../../components/ui/NoticeBanner';
import { ScreenFrame } from '../../components/ui/ScreenFrame';
import { ScreenHeader } from '../../components/ui/ScreenHeader';
import type { SkinProfile } from '../../schemas/skin';
import { useAppState } from '../../state/AppStateContext';
import { createPlanDraft, type PlanChoices } from '../../state/plan/planDraft';
import { useDraftSnapshot } from '../../state/plan/useDraftSnapshot';
import { DestinationStep } from './DestinationStep';
import { PlanFormFields } from './PlanFormFields';
import { ReviewStep } from './ReviewStep';
import { usePlanForm } from './usePlanForm';
import { useRecoveryAction } from './useRecoveryAction';

interface NewPlanFlowProps {
  skinProfile: SkinProfile;
  tanLevel: number;
  minTargetShade: number;
}

/** The form, the destination search and the review. The form's values outlive each step. */
export function NewPlanFlow({ skinProfile, tanLevel, minTargetShade }: NewPlanFlowProps) {
  const appState = useAppState();
  const form = usePlanForm(tanLevel);
  const [isChoosingDestination, setIsChoosingDestination] = useState(false);
  const request = useMutation({
    mutationFn: (choices: PlanChoices) => createPlanDraft(appState, skinProfile, choices),
  });
  const draft = useDraftSnapshot(request.data);
  const recoveryAction = useRecoveryAction(request.error, request.reset);

  // The iOS back swipe would leave the screen from a later step and discard the form.
  const navigation = useNavigation();
  const isOnForm = !isChoosingDestination && !draft;
  useEffect(() => navigation.setOptions({ gestureEnabled: isOnForm }), [navigation, isOnForm]);

  if (isChoosingDestination) {
    return (
      <DestinationStep
        homeCity={form.homeCity}
        onSelect={(city) => {
          form.setValue('destination', city);
          setIsChoosingDestination(false);
        }}
        onBack={() => setIsChoosingDestination(false)}
      />
    );
  }
  if (draft) return <ReviewStep draft={draft} onBack={request.reset} />;

  const { choices } = form;
  return (
    <ScreenFrame
      header={<ScreenHeader title="New plan" />}
      footer={
        <>
          {request.error && (
            <NoticeBanner
              tone="danger"
              message={describeError(request.error)}
              action={recoveryAction}
            />
          )}
          <ActionButton
            label="See my days"
            disabled={!choices}
            isBusy={request.isPending}
            onPress={() => choices && request.mutate(choices)}
          />
        </>
      }
    >
      <PlanFormFields
        form={form}
        profile={{ fitzpatrick: skinProfile.fitzpatrick, tanLevel }}
        minTargetShade={minTargetShade}
        onChangeDestination={() => {
          request.reset();
          setIsChoosingDestination(true);
        }}
      />
    </ScreenFrame>
  );
}
