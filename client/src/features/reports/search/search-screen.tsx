import { MAX_SEARCH_TEXT_LENGTH, planSearchQuerySchema } from '@lesson-tracker/domain/schemas/search';
import { router, useFocusEffect, useLocalSearchParams } from 'expo-router';
import { type ReactNode, useCallback, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { useIsOnline, useMember } from '../../../data/session-context';
import { useNow } from '../../../data/use-now';
import { TextInput } from '../../../ui/form/text-field';
import { formatCount } from '../../../ui/format';
import { PagedList } from '../../../ui/paged-list';
import { Screen } from '../../../ui/screen';
import { EmptyState } from '../../../ui/states';
import { SecondaryText } from '../../../ui/text';
import { layout } from '../../../ui/theme';
import { AnotherClassDialog } from '../../uploads/another-class-dialog';
import { usePlanSearchQuery } from './queries';
import { ResultRow } from './result-row';

const DEBOUNCE_DELAY_MS = 300;

function SearchResults({ text }: { text: string }): ReactNode {
  const { role, hasClasses } = useMember();
  const now = useNow();
  const isOnline = useIsOnline();
  const query = usePlanSearchQuery(text);
  const [reusedDocumentId, setReusedDocumentId] = useState<string>();
  const resultCount = query.data?.length ?? 0;
  if (!isOnline && query.data === undefined)
    return (
      <EmptyState
        icon="cloud-off-outline"
        title="Search needs a connection"
        hint="The results will load when it returns."
      />
    );
  return (
    <>
      <PagedList
        query={query}
        contentContainerStyle={styles.column}
        keyExtractor={({ documentId }) => documentId}
        ListHeaderComponent={
          resultCount > 0 ? (
            <SecondaryText role="status" style={styles.count}>
              {`${query.hasNextPage ? 'More than ' : ''}${formatCount(resultCount, 'plan')}`}
            </SecondaryText>
          ) : null
        }
        emptyState={
          <EmptyState
            icon="magnify"
            title="No plans found"
            hint="Try fewer words, or only the start of a word. Words in photos and scans are not searched."
          />
        }
        renderItem={({ item }) => (
          <ResultRow
            result={item}
            onReuse={role === 'teacher' || hasClasses ? setReusedDocumentId : undefined}
          />
        )}
      />
      {reusedDocumentId !== undefined && (
        <AnotherClassDialog
          purpose="plan"
          initialTime={now}
          onDismiss={() => setReusedDocumentId(undefined)}
          onSelect={({ id }) => {
            setReusedDocumentId(undefined);
            router.push(`/classes/${id}/plan?documentId=${reusedDocumentId}`);
          }}
        />
      )}
    </>
  );
}

/** The search text is the URL parameter `text`, so that a reload or a link shows the same results. */
export function SearchScreen(): ReactNode {
  const isAdmin = useMember().role === 'admin';
  const searchText = planSearchQuerySchema.shape.text.safeParse(useLocalSearchParams().text).data;
  const [typedText, setTypedText] = useState(searchText ?? '');
  useFocusEffect(
    useCallback(() => {
      const timer = setTimeout(
        () => router.setParams({ text: typedText.trim() || undefined }),
        DEBOUNCE_DELAY_MS,
      );
      return () => clearTimeout(timer);
    }, [typedText]),
  );
  return (
    <Screen title="Search plans" isScrollable={false}>
      <View style={[styles.column, layout.padded]}>
        <TextInput
          label="Search for"
          inputMode="search"
          enterKeyHint="search"
          autoCapitalize="none"
          autoCorrect={false}
          autoFocus={searchText === undefined}
          maxLength={MAX_SEARCH_TEXT_LENGTH}
          value={typedText}
          onChangeText={setTypedText}
        />
      </View>
      {searchText === undefined ? (
        <EmptyState
          icon="magnify"
          title={isAdmin ? 'Find any plan in the school' : 'Find one of your plans'}
          hint="Type a subject, group, teacher or file name, or words from inside a PDF or Word plan."
        />
      ) : (
        <SearchResults text={searchText} />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  column: { alignSelf: 'center', width: '100%', maxWidth: 880 },
  count: { paddingHorizontal: 16, paddingBottom: 8 },
});
