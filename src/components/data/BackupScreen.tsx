import type { ReactNode } from 'react';

import { StackScreen } from '@/components/shell/AppScreen';
import { Button, Card, ErrorMessage, Notice, ScrollContent, Section, Text } from '@/design-system';
import { useServices } from '@/hooks/use-services';
import { useSubmission } from '@/hooks/use-submission';

import { RestoreButton } from './RestoreButton';

export function BackupScreen(): ReactNode {
  const { backup } = useServices();
  const { errorMessage, isSubmitting, submit } = useSubmission();
  return (
    <StackScreen title="Backup and restore">
      <ScrollContent>
        <Section title="Back up">
          <Card>
            <Text>
              Modicum is left out of your phone’s cloud backup. To move to a new phone, or to be
              safe if you lose this one, save a backup file.
            </Text>
            <Notice
              tone="neutral"
              icon="locked"
              message="The file holds your health data and is not encrypted. Keep it somewhere you trust."
            />
            <ErrorMessage message={errorMessage} />
            <Button
              label={isSubmitting ? 'Preparing the file…' : 'Save a backup'}
              onPress={() =>
                submit(
                  backup.shareBackup,
                  'Could not make the backup. Check your free storage and try again.',
                )
              }
            />
          </Card>
        </Section>
        <Section title="Restore">
          <Card>
            <Text>
              A backup replaces everything in Modicum. You will see what it holds before anything
              changes.
            </Text>
            <RestoreButton variant="secondary" />
          </Card>
        </Section>
      </ScrollContent>
    </StackScreen>
  );
}
