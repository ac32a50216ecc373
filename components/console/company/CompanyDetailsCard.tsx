import { companyApi } from '@crewdocket/domain/api/company';
import { LIMITS } from '@crewdocket/domain/limits';
import { companyDetailsSchema } from '@crewdocket/domain/schemas/company';
import { getAllCountries } from 'countries-and-timezones';
import { pick } from 'es-toolkit/object/pick';
import { Controller } from 'react-hook-form';
import type { z } from 'zod';

import { DocumentLanguageField } from '@/components/console/form/DocumentLanguageField';
import { FormSelectField } from '@/components/console/form/FormSelectField';
import { TimeZoneField } from '@/components/console/form/TimeZoneField';
import { FormBody } from '@/components/shared/form/FormBody';
import { FormTextField } from '@/components/shared/form/FormTextField';
import { EMAIL_INPUT } from '@/components/shared/form/inputPresets';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Row } from '@/components/ui/Layout';
import { useAccount } from '@/contexts/AccountContext';
import { useApi } from '@/contexts/ApiContext';
import { useUpdateCompany } from '@/hooks/console/company';
import { useFormDraft } from '@/hooks/console/useFormDraft';
import { useValidatedForm } from '@/hooks/useValidatedForm';
import { pickEditedFields } from '@/lib/console/editedFields';
import { assertFormIsCurrent } from '@/lib/console/rebaseForm';
import { showToast } from '@/lib/toasts';

import { WeekStartField } from './WeekStartField';

// Its own card saves this setting, which would look like a colleague's edit here.
const formSchema = companyDetailsSchema.omit({ sharesEarlierReports: true });
const FIELD_NAMES = formSchema.keyof().options;
const TEXT_FIELD_LABELS = {
  name: 'Company name',
  sector: 'Sector',
  address: 'Address',
  phone: 'Phone',
  email: 'E-mail',
};
const COUNTRY_OPTIONS = Object.values(getAllCountries())
  .map(({ id, name }) => ({ value: id, label: name }))
  .sort((first, second) => first.label.localeCompare(second.label));

export function CompanyDetailsCard() {
  const { company } = useAccount();
  const api = useApi();
  const updateCompany = useUpdateCompany();
  const { form, control, submit, isSubmitting, formError } = useValidatedForm({
    schema: formSchema,
    defaultValues: pick(company, FIELD_NAMES),
    onSubmit: saveDetails,
  });
  const { clearDraft } = useFormDraft(form, 'company');

  async function saveDetails(details: z.infer<typeof formSchema>): Promise<void> {
    // The company has no revision with which the server could detect a concurrent edit.
    const latestValues = pick(await api.request(companyApi.get, {}), FIELD_NAMES);
    assertFormIsCurrent(form, { latestValues, textFieldLabels: TEXT_FIELD_LABELS });
    const body = pickEditedFields(latestValues, details);
    form.reset(pick(await updateCompany.mutateAsync({ body }), FIELD_NAMES));
    clearDraft();
    showToast('Company details saved');
  }

  return (
    <Card title="Details">
      <FormBody error={formError} onSubmit={submit}>
        <FormTextField
          control={control}
          name="name"
          label="Company name"
          maxLength={LIMITS.nameLength}
        />
        <FormTextField
          control={control}
          name="sector"
          label="Sector"
          maxLength={LIMITS.nameLength}
        />
        <FormTextField
          multiline
          control={control}
          name="address"
          label="Address"
          hint="Printed on every PDF, with the phone and e-mail. Add your tax number if you wish."
          maxLength={LIMITS.shortTextLength}
        />
        <FormTextField
          control={control}
          name="phone"
          label="Phone"
          icon="phone"
          inputMode="tel"
          maxLength={LIMITS.nameLength}
        />
        <FormTextField control={control} name="email" label="E-mail" {...EMAIL_INPUT} />
        <TimeZoneField control={control} name="timeZone" />
        <FormSelectField
          control={control}
          name="country"
          label="Country"
          emptyLabel="Not chosen"
          options={COUNTRY_OPTIONS}
        />
        <DocumentLanguageField control={control} name="documentLanguage" />
        <Controller
          control={control}
          name="weekStartsOn"
          render={({ field }) => <WeekStartField value={field.value} onChange={field.onChange} />}
        />
        <Row justify="flex-end">
          <Button label="Save details" loading={isSubmitting} onPress={submit} />
        </Row>
      </FormBody>
    </Card>
  );
}
