import type { ReactElement } from 'react';
import { FormPage } from '../components/forms/FormPage';
import { Text } from '../components/primitives/Text';
import { OrganisationFields } from '../components/settings/OrganisationFields';
import { useOrganisationForm } from '../hooks/settings/useOrganisationForms';

export function OrganisationPage(): ReactElement {
  const form = useOrganisationForm();
  return (
    <FormPage title="Organisation" form={form}>
      <OrganisationFields form={form} />
      <Text variant="caption">Reports already made keep the name and time zone that they were made with.</Text>
    </FormPage>
  );
}
