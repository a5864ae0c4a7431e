import { findActiveRequest, getRequestChange, getResourceKey } from '@lesson-tracker/domain/rules/resources';
import type { ClassDetail } from '@lesson-tracker/domain/schemas/class-detail';
import { MAX_CHECK_ITEM_COUNT } from '@lesson-tracker/domain/schemas/resources';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Text } from 'react-native-paper';

import { Button, IconButton } from '../../ui/button';
import { SegmentedControl } from '../../ui/choices';
import { TextField } from '../../ui/form/text-field';
import { getFieldError } from '../../ui/form/use-form';
import { formatCount } from '../../ui/format';
import { RowPanel } from '../../ui/panel';
import { SecondaryText } from '../../ui/text';
import { layout, TOUCH_TARGET_SIZE, useAppTheme, useTextWidth } from '../../ui/theme';
import { useSuggestionsQuery } from '../classes/suggestions-query';
import { type ItemValues, markRemainingAvailable } from './check-values';
import { createRequestValues, RequestFields } from './request-fields';
import type { CheckForm } from './use-check-form';

const AVAILABILITY_OPTIONS = [
  { value: 'true', label: 'Available' },
  { value: 'false', label: 'Missing' },
];

interface ItemProps {
  form: CheckForm;
  classDetail: ClassDetail;
  item: ItemValues;
  namePrefix: string;
}

/** Shows what submitting does to the item's request, with the request's fields where they apply. */
function ItemRequest({ form, classDetail, item: { name, available }, namePrefix }: ItemProps): ReactNode {
  if (available === null) return null;
  const { resourceConfirmation, resourceRequests } = classDetail;
  const { kind } = getRequestChange({ name, available }, resourceConfirmation?.items ?? [], resourceRequests);
  if (kind === 'create' || kind === 'update') return <RequestFields form={form} namePrefix={namePrefix} />;
  if (kind === 'withdraw') return <SecondaryText>Its request will be withdrawn.</SecondaryText>;
  if (available) return null;
  const request =
    findActiveRequest(resourceRequests, name) ??
    resourceRequests.findLast(({ item }) => getResourceKey(item) === getResourceKey(name));
  return <SecondaryText>Its request was {request?.state.toLowerCase() ?? 'withdrawn'}.</SecondaryText>;
}

function ItemNameField({ form, namePrefix }: ItemProps): ReactNode {
  const suggestions = useSuggestionsQuery().data?.resources;
  return (
    <TextField
      form={form}
      name={`${namePrefix}name`}
      label="Item"
      autoFocus
      suggestions={suggestions}
      style={layout.fill}
    />
  );
}

function ItemRow({ onRemove, ...props }: ItemProps & { onRemove: () => unknown }): ReactNode {
  const { colors } = useAppTheme();
  const { form, classDetail, item, namePrefix } = props;
  const isNew = item.source === 'new';
  const label = item.name || 'New item';
  const isRemovable =
    isNew || (item.source === 'added' && !findActiveRequest(classDetail.resourceRequests, item.name));
  const error = getFieldError(form, `${namePrefix}available`);
  return (
    <View style={[styles.item, item.available === false && styles.missingItem]}>
      <View style={layout.wrappingRow}>
        <View style={isNew ? styles.newItemName : styles.itemName}>
          {isNew ? (
            <ItemNameField {...props} />
          ) : (
            <Text variant="bodyLarge" style={styles.itemLabel}>
              {item.name}
            </Text>
          )}
          {isRemovable && (
            <View style={isNew && styles.fieldButton}>
              <IconButton icon="close" label={`Remove ${label}`} onPress={onRemove} />
            </View>
          )}
        </View>
        <View style={styles.availability}>
          <SegmentedControl
            label={label}
            options={AVAILABILITY_OPTIONS}
            value={String(item.available)}
            onChange={(value) => void form.setFieldValue(`${namePrefix}available`, value === 'true')}
          />
        </View>
      </View>
      {error !== undefined && (
        <Text variant="bodySmall" style={{ color: colors.error }}>
          {error}
        </Text>
      )}
      <ItemRequest {...props} />
    </View>
  );
}

interface CheckPanelProps {
  form: CheckForm;
  classDetail: ClassDetail;
  header?: ReactNode;
}

/** The items of one class of `form`. */
export function CheckPanel({ form, classDetail, header }: CheckPanelProps): ReactNode {
  const minHeaderWidth = useTextWidth(140);
  const checkIndex = form.values.checks.findIndex(({ classId }) => classId === classDetail.id);
  const items = form.values.checks[checkIndex]?.items;
  if (items === undefined) return null;
  const itemsName = `checks.${checkIndex}.items`;
  const newItem: ItemValues = {
    name: '',
    available: false,
    source: 'new',
    ...createRequestValues(classDetail.startAt),
  };
  return (
    <RowPanel>
      <View style={[layout.wrappingRow, styles.header]}>
        <View style={[layout.fill, { minWidth: minHeaderWidth }]}>{header}</View>
        {items.length < MAX_CHECK_ITEM_COUNT && (
          <Button
            mode="text"
            icon="plus"
            label="Add item"
            onPress={() => form.setFieldValue(itemsName, [...items, newItem])}
          />
        )}
      </View>
      {items.length === 0 && (
        <SecondaryText style={layout.padded}>Nothing is listed for this class.</SecondaryText>
      )}
      {items.map((item, index) => (
        <ItemRow
          key={index}
          form={form}
          classDetail={classDetail}
          item={item}
          namePrefix={`${itemsName}.${index}.`}
          onRemove={() =>
            form.setFieldValue(
              itemsName,
              items.filter((otherItem) => otherItem !== item),
            )
          }
        />
      ))}
    </RowPanel>
  );
}

/** Counts the items of `form`, and offers to mark the unmarked ones Available. */
export function CheckSummary({ form }: { form: CheckForm }): ReactNode {
  const { checks } = form.values;
  const items = checks.flatMap((check) => check.items);
  const unmarkedCount = items.filter(({ available }) => available === null).length;
  const missingCount = items.filter(({ available }) => available === false).length;
  if (items.length === 0) return null;
  return (
    <View style={[layout.wrappingRow, styles.summary]}>
      <Text role="status" variant="titleSmall">
        {unmarkedCount > 0
          ? `${formatCount(unmarkedCount, 'item')} to mark`
          : `${items.length - missingCount} available, ${missingCount} missing`}
      </Text>
      {unmarkedCount > 0 && (
        <Button
          mode="contained-tonal"
          icon="check-all"
          label={missingCount > 0 ? 'All others available' : 'All available'}
          onPress={() => form.setFieldValue('checks', markRemainingAvailable(checks))}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  summary: { justifyContent: 'space-between', minHeight: TOUCH_TARGET_SIZE },
  header: { paddingLeft: 16, paddingRight: 4, paddingVertical: 8 },
  item: { gap: 8, paddingHorizontal: 16, paddingVertical: 8 },
  missingItem: { paddingBottom: 16 },
  itemName: { flexDirection: 'row', alignItems: 'center', flexGrow: 1000, maxWidth: '100%' },
  itemLabel: { flexShrink: 1 },
  newItemName: { flexDirection: 'row', alignItems: 'flex-start', width: '100%' },
  fieldButton: { marginTop: 24 },
  availability: { flexGrow: 1, minWidth: 188 },
});
