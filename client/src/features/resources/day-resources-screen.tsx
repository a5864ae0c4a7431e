import type { ClassDetail } from '@lesson-tracker/domain/schemas/class-detail';
import { parseISO } from 'date-fns/parseISO';
import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import * as z from 'zod';

import { FormScreen } from '../../ui/form/containers';
import { formatDay, formatTimeRange } from '../../ui/format';
import { ModalScreen } from '../../ui/modal-screen';
import { navigateBack } from '../../ui/navigation';
import { EmptyState, QueryView } from '../../ui/states';
import { Heading, SecondaryText } from '../../ui/text';
import { formatClassCount, formatClassName } from '../classes/format';
import { NotFoundScreen } from '../shell/not-found-screen';
import { CheckPanel, CheckSummary } from './check-fields';
import { useDayResourcesQuery } from './queries';
import { useCheckForm } from './use-check-form';

function DayResourcesForm({ title, classes }: { title: string; classes: ClassDetail[] }): ReactNode {
  const form = useCheckForm(classes, navigateBack);
  return (
    <FormScreen title={title} form={form} submitLabel={`Confirm ${formatClassCount(classes.length)}`}>
      <CheckSummary form={form} />
      {classes.map((classDetail) => (
        <CheckPanel
          key={classDetail.id}
          form={form}
          classDetail={classDetail}
          header={
            <>
              <Heading>{formatClassName(classDetail)}</Heading>
              <SecondaryText>
                {[formatTimeRange(classDetail), classDetail.room].filter(Boolean).join(' · ')}
              </SecondaryText>
            </>
          }
        />
      ))}
    </FormScreen>
  );
}

function DayResources({ day }: { day: Date }): ReactNode {
  const query = useDayResourcesQuery(day);
  const title = `Resources for ${formatDay(day)}`;
  const classes = query.data?.filter(
    ({ cancelled, notTaughtReason }) => !cancelled && notTaughtReason === null,
  );
  if (classes?.length) return <DayResourcesForm title={title} classes={classes} />;
  return (
    <ModalScreen title={title}>
      <QueryView query={query}>
        {() => (
          <EmptyState
            icon="package-variant-closed"
            title="No classes on this day."
            hint="There is nothing to confirm."
          />
        )}
      </QueryView>
    </ModalScreen>
  );
}

export function DayResourcesScreen(): ReactNode {
  const { date } = useLocalSearchParams<{ date: string }>();
  return z.iso.date().safeParse(date).success ? <DayResources day={parseISO(date)} /> : <NotFoundScreen />;
}
