import { router } from 'expo-router';
import { useState, type ReactNode } from 'react';

import { LinkRow, ListCard, Section } from '@/design-system';

import { DeleteAllDialog } from './DeleteAllDialog';

export function DataSection(): ReactNode {
  const [isConfirming, setIsConfirming] = useState(false);
  return (
    <Section title="Your data stays on this phone">
      <ListCard>
        <LinkRow title="Backup and restore" onPress={() => router.navigate('/backup')} />
        <LinkRow title="About and privacy" onPress={() => router.navigate('/about')} />
        <LinkRow
          title="Delete all data"
          titleColor="danger"
          onPress={() => setIsConfirming(true)}
        />
      </ListCard>
      {isConfirming && <DeleteAllDialog onClose={() => setIsConfirming(false)} />}
    </Section>
  );
}
