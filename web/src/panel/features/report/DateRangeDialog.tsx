import { useDateRangeForm, type DateRange } from '@versicle/core/report';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Dialog, Form, FormTextField } from '../../ui';

interface DateRangeDialogProps {
  initialRange: DateRange;
  onSubmit: (range: DateRange) => void;
  onClose: () => void;
}

export function DateRangeDialog({
  initialRange,
  onSubmit,
  onClose,
}: DateRangeDialogProps): ReactElement {
  const { t } = useTranslation('report');
  const form = useDateRangeForm(initialRange, range => {
    onSubmit(range);
    onClose();
  });
  return (
    <Dialog title={t('dateRange')} onClose={onClose}>
      <Form form={form} submitLabel={t('showReport')}>
        <FormTextField control={form.control} name="from" type="date" label={t('from')} />
        <FormTextField control={form.control} name="to" type="date" label={t('to')} />
      </Form>
    </Dialog>
  );
}
