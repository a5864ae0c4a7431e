import { hasClassEnded } from '@lesson-tracker/domain/rules/evidence';
import { getNextAction, type NextAction } from '@lesson-tracker/domain/rules/next-action';
import type { ClassDetail } from '@lesson-tracker/domain/schemas/class-detail';
import { router, useLocalSearchParams } from 'expo-router';
import { type ReactNode, useRef } from 'react';
import { type LayoutRectangle, ScrollView, StyleSheet, View } from 'react-native';

import { isAccessError } from '../../../data/errors';
import { useMember } from '../../../data/session-context';
import { useNow } from '../../../data/use-now';
import { Button, OnlineButton } from '../../../ui/button';
import { formatTime } from '../../../ui/format';
import type { IconName } from '../../../ui/icon';
import { Panel } from '../../../ui/panel';
import { Screen } from '../../../ui/screen';
import { QueryView } from '../../../ui/states';
import { layout, useIsWide } from '../../../ui/theme';
import { EvidenceSection } from '../../evidence/evidence-section';
import { PlanSection } from '../../plans/plan-section';
import { ResourceSection } from '../../resources/resource-section';
import { ClassDropTarget } from '../../uploads/class-drop-target';
import { getDraftRefusal } from '../../uploads/draft-refusal';
import { useQueuedClassIds } from '../../uploads/use-queued-class-ids';
import { formatClassName } from '../format';
import { useClassDetailQuery } from '../queries';
import { ClassActions, ClassSummary } from './class-summary';

const MAX_WIDTH = 1120;

type FooterAction = NextAction | 'take_photos';

/** An upload is queued on the device, so it needs no connection. */
const ACTIONS: Record<FooterAction, { label: string; icon: IconName; path: string; isUpload?: true }> = {
  upload_plan: {
    label: 'Upload Plan',
    icon: 'file-upload-outline',
    path: '/classes/:id/plan',
    isUpload: true,
  },
  confirm_resources: {
    label: 'Confirm Resources',
    icon: 'package-variant-closed-check',
    path: '/classes/:id/resources',
  },
  upload_evidence: {
    label: 'Upload Evidence',
    icon: 'camera-outline',
    path: '/classes/:id/evidence',
    isUpload: true,
  },
  take_photos: {
    label: 'Take photos',
    icon: 'camera-outline',
    path: '/classes/:id/evidence',
    isUpload: true,
  },
  review_plan: { label: 'Review Plan', icon: 'file-eye-outline', path: '/admin/plans?classId=:id' },
  review_evidence: {
    label: 'Review Evidence',
    icon: 'image-search-outline',
    path: '/admin/evidence?classId=:id',
  },
};

/** The URL parameter `section` opens the screen at the section with that name. */
const SECTIONS = [
  { name: 'plan', Section: PlanSection },
  { name: 'resources', Section: ResourceSection },
  { name: 'evidence', Section: EvidenceSection },
];

/** During the class, photos come before any other step, since the board is wiped at its end. */
function useFooterAction(classDetail: ClassDetail, now: Date): FooterAction | null {
  const member = useMember();
  const queuedUploads = {
    isPlanQueued: useQueuedClassIds('plan').has(classDetail.id),
    isEvidenceQueued: useQueuedClassIds('evidence').has(classDetail.id),
  };
  if (!hasClassEnded(classDetail, now) && getDraftRefusal(member, classDetail, 'evidence', now) === null)
    return 'take_photos';
  return getNextAction(member, classDetail, now, queuedUploads);
}

function NextActionButton({
  action,
  classDetail,
  now,
}: {
  action: FooterAction;
  classDetail: ClassDetail;
  now: Date;
}): ReactNode {
  const { label, icon, path, isUpload } = ACTIONS[action];
  const ActionButton = isUpload ? Button : OnlineButton;
  const isTooEarly = action === 'upload_evidence' && !hasClassEnded(classDetail, now);
  return (
    <ActionButton
      mode="contained"
      label={label}
      icon={icon}
      disabledReason={isTooEarly ? `Available after ${formatTime(classDetail.endAt)}` : null}
      onPress={() => router.push(path.replace(':id', classDetail.id))}
    />
  );
}

function ClassDetailView({ classDetail }: { classDetail: ClassDetail }): ReactNode {
  const { section } = useLocalSearchParams<{ section?: string }>();
  const isWide = useIsWide();
  const now = useNow(classDetail.endAt);
  const action = useFooterAction(classDetail, now);
  const scrollView = useRef<ScrollView>(null);
  const hasRevealedSection = useRef(false);

  function revealSection({ y }: LayoutRectangle): void {
    if (hasRevealedSection.current) return;
    hasRevealedSection.current = true;
    scrollView.current?.scrollTo({ y, animated: false });
  }

  const sections = SECTIONS.map(({ name, Section }) => (
    <View key={name} onLayout={({ nativeEvent }) => name === section && revealSection(nativeEvent.layout)}>
      <Section classDetail={classDetail} omittedAction={action ? ACTIONS[action].label : undefined} />
    </View>
  ));
  const actionButton = action && <NextActionButton action={action} classDetail={classDetail} now={now} />;
  const mainColumn = (
    <>
      <ClassSummary classDetail={classDetail} />
      {isWide ? actionButton : sections}
      <ClassActions classDetail={classDetail} />
    </>
  );

  return (
    <Screen title={formatClassName(classDetail)} isScrollable={false} footer={!isWide && actionButton}>
      <ClassDropTarget isWholeScreen classSession={classDetail} style={layout.fill}>
        <ScrollView
          ref={scrollView}
          tabIndex={0}
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={[styles.content, isWide && styles.wideContent]}
        >
          {isWide ? (
            <Panel style={[layout.padded, layout.stack, styles.wideSummary]}>{mainColumn}</Panel>
          ) : (
            mainColumn
          )}
          {isWide && <View style={[layout.fill, layout.stack]}>{sections}</View>}
        </ScrollView>
      </ClassDropTarget>
    </Screen>
  );
}

export function ClassDetailScreen(): ReactNode {
  const query = useClassDetailQuery(useLocalSearchParams<{ id: string }>().id);
  if (query.data && !isAccessError(query.error)) return <ClassDetailView classDetail={query.data} />;
  return (
    <Screen title="Class">
      <QueryView query={query}>{() => null}</QueryView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { alignSelf: 'center', width: '100%', maxWidth: MAX_WIDTH, gap: 16, padding: 16 },
  wideContent: { flexDirection: 'row', alignItems: 'flex-start' },
  wideSummary: { width: 340 },
});
