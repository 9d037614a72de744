import { AnyOfField } from '@/components/fields/ChoiceFields';
import type { FieldProps } from '@/hooks/use-schema-form';
import { text } from '@/localization';

import { type Apparatus, APPARATUS } from '../teaching.logic';

export function ApparatusField(props: FieldProps<Apparatus[]> & { label: string }) {
  return <AnyOfField {...props} options={APPARATUS} labelOf={(piece) => text.apparatus[piece]} />;
}
