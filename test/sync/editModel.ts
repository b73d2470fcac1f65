import { addDaysToDate, toInstant } from '../../src/engine/time';
import { activatePlan } from '../../src/state/history/activatePlan';
import { deletePhoto } from '../../src/state/history/deletePhoto';
import { getSettings } from '../../src/state/settings/getSettings';
import { updateSettings } from '../../src/state/settings/updateSettings';
import {
  buildCheckIn,
  buildPlan,
  buildPlanForecast,
  buildSessionLog,
  RECORD_DATE,
} from './buildRecords';
import { addPhoto, type Phone } from './createPhone';

export const EDIT_KINDS = [
  'addSession',
  'addPlan',
  'addCheckIn',
  'deleteSession',
  'deletePlan',
  'deleteCheckIn',
  'deletePhoto',
  'refreshForecast',
  'toggleSetting',
] as const;

export interface Edit {
  kind: (typeof EDIT_KINDS)[number];
  /** Selects the target record and orders the ids. */
  choice: number;
}

/** Each phone toggles its own setting, so every last value must survive. */
const SETTING_NAMES = ['voiceOn', 'notifyMorning', 'notifySession'] as const;

/** Applies edits to phones and records what the user created and deleted. */
export function createEditModel() {
  const model = {
    sessionIds: [] as string[],
    planIds: [] as string[],
    checkIns: [] as { id: string; planId: string; date: string }[],
    deletedIds: new Set<string>(),
    settings: {} as Record<string, boolean>,
    applyEdit,
  };
  let idCount = 0;

  async function applyEdit(phone: Phone, phoneIndex: number, { kind, choice }: Edit) {
    const { records } = phone;
    const id = `${choice}-${idCount++}`;
    const createdAt = toInstant(phone.services.clock.getTime());
    const selectRecord = <Value>(values: Value[]) => values[choice % values.length];
    const plan = selectRecord(records.getRecords('plan'));
    const checkIn = selectRecord(records.getRecords('checkIn'));

    async function deleteSelected(type: 'sessionLog' | 'plan' | 'checkIn') {
      const target = selectRecord(records.getRecords(type));
      if (!target) return;
      model.deletedIds.add(target.id);
      await records.deleteRecords({ [type]: [target.id] });
    }

    switch (kind) {
      case 'addSession':
        model.sessionIds.push(id);
        return records.saveRecords({ sessionLog: [buildSessionLog({ id, startedAt: createdAt })] });
      case 'addPlan': {
        const newPlan = buildPlan({ id, createdAt });
        model.planIds.push(id);
        return activatePlan(phone, newPlan, buildPlanForecast(newPlan));
      }
      case 'addCheckIn': {
        if (!plan) return;
        const date = addDaysToDate(RECORD_DATE, choice % 2);
        const newCheckIn = buildCheckIn(plan.id, { id, date, createdAt, photoId: id });
        model.checkIns.push(newCheckIn);
        addPhoto(phone, id);
        return records.saveRecords({ checkIn: [newCheckIn] });
      }
      case 'deleteSession':
        return deleteSelected('sessionLog');
      case 'deletePlan':
        return deleteSelected('plan');
      case 'deleteCheckIn':
        return deleteSelected('checkIn');
      case 'deletePhoto':
        return checkIn?.photoId && deletePhoto(phone, checkIn.photoId);
      case 'refreshForecast':
        return plan && records.saveRecords({ planForecast: [buildPlanForecast(plan, choice % 9)] });
      case 'toggleSetting': {
        const name = SETTING_NAMES[phoneIndex]!;
        model.settings[name] = !getSettings(records)[name];
        return updateSettings(phone, { [name]: model.settings[name], adultConfirmedAt: createdAt });
      }
    }
  }

  return model;
}
