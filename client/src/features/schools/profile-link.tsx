import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { useAccount } from '../../data/session-context';
import { Button } from '../../ui/button';
import { SecondaryText } from '../../ui/text';
import { layout } from '../../ui/theme';

/** Leads to Profile from a screen that has no navigation bar. */
export function ProfileLink(): ReactNode {
  return (
    <View style={layout.row}>
      <SecondaryText numberOfLines={1} style={layout.fill}>
        {useAccount().email}
      </SecondaryText>
      <Button
        mode="text"
        icon="account-circle-outline"
        label="Profile"
        onPress={() => router.push('/profile')}
      />
    </View>
  );
}
