import { type Apparatus, APPARATUS } from '@/constants/teaching';
import type { FieldProps } from '@/hooks/use-schema-form';
import { text } from '@/localization';

import { AnyOfField } from './ChoiceFields';

export function ApparatusField(props: FieldProps<Apparatus[]> & { label: string }) {
  return <AnyOfField {...props} options={APPARATUS} labelOf={(piece) => text.apparatus[piece]} />;
}
