import {
  buildDefaultPlanRequest,
  buildPlanFormSchema,
  MAX_PLAN_BARS,
  sortBars,
  type Bar,
  type PlanRequest,
  type PlanStart,
} from '@bramble/core';
import { zodResolver } from '@hookform/resolvers/zod';
import { useMemo, useState } from 'react';
import { useForm, useWatch, type UseFormReturn } from 'react-hook-form';

import { usePublishedBars } from '../../lib/hooks/useCatalog';
import { useClock, useUserPosition } from '../../lib/hooks/useDevice';
import { useSavedBarIds } from '../../lib/hooks/useMember';
import { omitBar, useNightPlan } from '../../lib/hooks/useNightPlan';
import { translate } from '../../lib/i18n';
import { getValidationMessage } from '../../lib/i18n/validationMessages';
import { showToast } from '../../lib/toast';
import { toggleItem } from '../../lib/toggleItem';

interface PlanForm extends Pick<UseFormReturn<PlanRequest>, 'formState' | 'handleSubmit'> {
  isEditing: boolean;
  values: PlanRequest;
  selectableBars: Bar[];
  setStart: (start: PlanStart) => void;
  setStayMinutes: (stayMinutes: number) => void;
  toggleBar: (barId: string) => void;
}

/** The saved bars, and any planned bar that has since been unsaved. */
function useSelectableBars(plannedBarIds: string[]): Bar[] {
  const savedBarIds = useSavedBarIds();
  const bars = usePublishedBars(new Set([...savedBarIds, ...plannedBarIds]));
  // Read once, so that a new position does not reorder the rows while the member is choosing.
  const [origin] = useState(useUserPosition());
  return useMemo(() => sortBars(bars, origin).map(({ bar }) => bar), [bars, origin]);
}

/** The form starts from the stored plan without removedBarId, otherwise from the defaults. */
export function usePlanForm(removedBarId: string | undefined): PlanForm {
  const { londonTime } = useClock();
  const [initialPlan] = useState(useNightPlan());
  const [defaultValues] = useState(() =>
    initialPlan ? omitBar(initialPlan, removedBarId) : buildDefaultPlanRequest(londonTime),
  );
  const schema = buildPlanFormSchema(initialPlan?.request);
  const { control, formState, handleSubmit, setValue } = useForm({
    defaultValues,
    resolver: zodResolver(schema, { error: getValidationMessage }),
  });
  const values = { ...defaultValues, ...useWatch({ control }) };
  const selectableBars = useSelectableBars(defaultValues.barIds);

  function setStart({ date, startMinute }: PlanStart): void {
    setValue('date', date, { shouldDirty: true });
    setValue('startMinute', startMinute, { shouldDirty: true, shouldValidate: true });
  }

  function setStayMinutes(stayMinutes: number): void {
    setValue('stayMinutes', stayMinutes, { shouldDirty: true });
  }

  function toggleBar(barId: string): void {
    const barIds = toggleItem(values.barIds, barId);
    if (barIds.length > MAX_PLAN_BARS) {
      const title = translate('plan.form.tooManyBars.title', { max: MAX_PLAN_BARS });
      showToast('info', title, translate('plan.form.tooManyBars.message'));
      return;
    }
    setValue('barIds', barIds, { shouldDirty: true, shouldValidate: formState.isSubmitted });
  }

  return {
    isEditing: initialPlan !== null,
    values,
    selectableBars,
    formState,
    handleSubmit,
    setStart,
    setStayMinutes,
    toggleBar,
  };
}
