import type { VisitFigures as Counts } from '@studio/core/customers/model';
import { formatMoney } from '@studio/core/money';
import { formatTime } from '@studio/core/time';
import { formatCount } from '@studio/core/wording';
import type { ReactElement } from 'react';
import { Figures } from '../../components/Figures';
import { useStudio } from '../../hooks/copy';

export function VisitFigures({ of: { visits, spent, lastVisitAt } }: { of: Counts }): ReactElement {
  const { timezone, currency } = useStudio();
  return (
    <Figures
      figures={[
        { label: 'Visits', value: formatCount(visits) },
        { label: `Spent, ${currency}`, value: formatMoney(spent) },
        {
          label: 'Last visit',
          value: lastVisitAt ? formatTime(Date.parse(lastVisitAt), timezone, 'D MMM YYYY') : 'None',
        },
      ]}
    />
  );
}
