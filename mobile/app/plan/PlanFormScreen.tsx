import { MIN_PLAN_BARS, type Bar, type PlanRequest } from '@bramble/core';
import { FlashList, type FlashListRef } from '@shopify/flash-list';
import Bookmark from 'lucide-react-native/icons/bookmark';
import Route from 'lucide-react-native/icons/route';
import { useEffect, useRef, type ReactNode } from 'react';
import type { FieldErrors } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';

import { BarOption } from './BarOption';
import { SelectionStatus } from './SelectionStatus';
import { StartField } from './StartField';
import { StayField } from './StayField';
import { usePlanForm } from './usePlanForm';
import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { DiscardGuard } from '../../components/DiscardGuard';
import { EmptyState } from '../../components/EmptyState';
import { ListGroupItem } from '../../components/ListGroup';
import { Screen } from '../../components/Screen';
import { StackHeader } from '../../components/StackHeader';
import { useSetNightPlan } from '../../lib/hooks/useNightPlan';
import { useRefresh } from '../../lib/hooks/useRefresh';
import { translate } from '../../lib/i18n';
import type { StackScreenProps } from '../../lib/navigation/routes';
import { useOpenTab } from '../../lib/navigation/useOpenTab';
import { spacing } from '../../lib/theme';

function TooFewSavedBars(): ReactNode {
  const openTab = useOpenTab();
  return (
    <Screen header={<StackHeader title={translate('plan.create')} />} layout="fill">
      <EmptyState
        photoSet="guide"
        icon={Bookmark}
        title={translate('plan.form.tooFewSaved.title')}
        message={translate('plan.form.tooFewSaved.message')}
        action={{ label: translate('common.openMap'), onPress: () => openTab('Map') }}
      />
    </Screen>
  );
}

export function PlanFormScreen({ navigation, route }: StackScreenProps<'PlanForm'>): ReactNode {
  const form = usePlanForm(route.params?.removedBarId);
  const setNightPlan = useSetNightPlan();
  const { isRefreshing, refresh } = useRefresh();
  const listRef = useRef<FlashListRef<Bar>>(null);
  const { values, selectableBars } = form;
  const { errors, isDirty, isSubmitSuccessful } = form.formState;

  // Leaves after the render that turns DiscardGuard off. Without a plan below, popTo replaces the form.
  useEffect(() => {
    if (isSubmitSuccessful) {
      navigation.popTo('NightPlan');
    }
  }, [isSubmitSuccessful, navigation]);

  function scrollToError({ startMinute }: FieldErrors<PlanRequest>): void {
    if (startMinute !== undefined) {
      listRef.current?.scrollToTop({ animated: true });
    }
  }

  if (selectableBars.length < MIN_PLAN_BARS) {
    return <TooFewSavedBars />;
  }
  return (
    <Screen
      header={
        <StackHeader title={translate(form.isEditing ? 'plan.form.editTitle' : 'plan.create')} />
      }
      footer={
        <>
          <SelectionStatus barCount={values.barIds.length} errorMessage={errors.barIds?.message} />
          <Button
            label={translate('plan.form.submit')}
            icon={Route}
            onPress={() => void form.handleSubmit(setNightPlan, scrollToError)()}
          />
        </>
      }
      layout="fill"
    >
      <FlashList
        ref={listRef}
        data={selectableBars}
        keyExtractor={({ id }) => id}
        ListHeaderComponent={
          <View style={styles.fields}>
            <StartField
              start={values}
              errorMessage={errors.startMinute?.message}
              onChange={form.setStart}
            />
            <StayField stayMinutes={values.stayMinutes} onChange={form.setStayMinutes} />
            <AppText variant="bodyBold">{translate('plan.form.bars')}</AppText>
          </View>
        }
        renderItem={({ item, index }) => (
          <ListGroupItem index={index} itemCount={selectableBars.length}>
            <BarOption
              bar={item}
              date={values.date}
              isSelected={values.barIds.includes(item.id)}
              onPress={() => form.toggleBar(item.id)}
            />
          </ListGroupItem>
        )}
        maintainVisibleContentPosition={{ disabled: true }}
        refreshing={isRefreshing}
        onRefresh={refresh}
        contentContainerStyle={styles.list}
      />
      <DiscardGuard hasUnsavedChanges={isDirty && !isSubmitSuccessful} />
    </Screen>
  );
}

const styles = StyleSheet.create({
  list: { paddingHorizontal: spacing.screen, paddingBottom: spacing.xl },
  fields: { gap: spacing.lg, paddingTop: spacing.xs, paddingBottom: 6 },
});
