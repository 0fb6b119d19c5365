import { type RouteProp, useRoute } from '@react-navigation/native';
import { useEffect, useEffectEvent, useRef } from 'react';
import { AppState } from 'react-native';

import { logError } from '@/src/lib/logError';
import { useRootNavigation } from '@/src/navigation/routes';
import { useRepository } from '@/src/providers/ServicesProvider';
import { useSelectedVehicleStore } from '@/src/stores/selectedVehicleStore';

import { clearFormDraft, type RestoredForm, saveFormDraft } from './formDraft';

type FormRoute = RouteProp<Record<string, { restoredForm?: RestoredForm } | undefined>>;
type DraftReason = 'picker' | 'settings';
type FormContent = Pick<RestoredForm, 'values' | 'photos'>;

type FormDraftControls = {
  /** Set when this form was reopened at launch. */
  restoredForm: RestoredForm | undefined;
  saveDraft(reason: DraftReason, content: FormContent): Promise<void>;
  clearDraft(): Promise<void>;
};

/** A draft is cleared when the form closes, and a `settings` draft also on return to the app. */
export function useFormDraft(): FormDraftControls {
  const navigation = useRootNavigation();
  const repository = useRepository();
  const vehicleId = useSelectedVehicleStore((state) => state.vehicleId);
  const restoredForm = useRoute<FormRoute>().params?.restoredForm;
  const draftReasonRef = useRef<DraftReason | null>(null);

  async function saveDraft(reason: DraftReason, content: FormContent): Promise<void> {
    draftReasonRef.current = reason;
    await saveFormDraft(repository, {
      ...content,
      vehicleId,
      routes: navigation.getState().routes,
    });
  }

  async function clearDraft(): Promise<void> {
    if (draftReasonRef.current === null) return;
    await clearFormDraft(repository);
    draftReasonRef.current = null;
  }

  const discardDraft = useEffectEvent(() => {
    clearDraft().catch((error: unknown) => logError('clearFormDraft', error));
  });

  useEffect(() => navigation.addListener('beforeRemove', () => discardDraft()), [navigation]);

  useEffect(() => {
    const subscription = AppState.addEventListener('change', (status) => {
      // A `picker` draft stays: the app is also active between the permission prompt and the camera.
      if (status === 'active' && draftReasonRef.current === 'settings') discardDraft();
    });
    return () => subscription.remove();
  }, []);

  return { restoredForm, saveDraft, clearDraft };
}
