import { union } from 'es-toolkit/array/union';
import { useState } from 'react';
import { z } from 'zod';

import { FormSelectField } from '@/components/console/form/FormSelectField';
import { FormDialog } from '@/components/shared/form/FormDialog';
import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { Icon } from '@/components/ui/Icon';
import { Row } from '@/components/ui/Layout';
import { useSetTravelRule, useTravelRule } from '@/hooks/console/hours';
import { useValidatedForm } from '@/hooks/useValidatedForm';
import { showToast } from '@/lib/toasts';

const GAP_CHOICES_MINUTES = [0, 15, 20, 30, 45, 60, 90, 120];

const formSchema = z.object({ maxGapMinutes: z.string().transform(Number) });

function describeRule(maxGapMinutes: number): string {
  return maxGapMinutes === 0
    ? 'Travel counts from a tap on “On my way”'
    : `Gaps of up to ${maxGapMinutes} minutes count as travel`;
}

function TravelRuleDialog({ minutes, onClose }: { minutes: number; onClose: () => void }) {
  const setTravelRule = useSetTravelRule();
  const form = useValidatedForm({
    schema: formSchema,
    defaultValues: { maxGapMinutes: String(minutes) },
    async onSubmit(body) {
      await setTravelRule.mutateAsync({ body });
      showToast('Saved. It applies from today.');
      onClose();
    },
  });
  const options = union(GAP_CHOICES_MINUTES, [minutes]).map((choice) => ({
    value: String(choice),
    label: describeRule(choice),
  }));

  return (
    <FormDialog
      title="Travel time"
      description="Your team can tap “On my way”, or a short gap between two appointments can count as travel by itself. A change applies from today, and earlier days keep their hours."
      submitLabel="Save"
      form={form}
      onClose={onClose}
    >
      <FormSelectField control={form.control} name="maxGapMinutes" label="Rule" options={options} />
    </FormDialog>
  );
}

export function TravelRuleButton() {
  const minutes = useTravelRule().data?.maxGapMinutes;
  const [isOpen, setIsOpen] = useState(false);
  if (minutes === undefined) {
    return null;
  }

  return (
    <Row>
      <Icon name="truck" />
      <AppText variant="label" color="muted">
        {describeRule(minutes)}.
      </AppText>
      <Button
        small
        label="Change"
        aria-label="Change the travel rule"
        variant="plain"
        onPress={() => setIsOpen(true)}
      />
      {isOpen && <TravelRuleDialog minutes={minutes} onClose={() => setIsOpen(false)} />}
    </Row>
  );
}
