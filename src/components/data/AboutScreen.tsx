import Constants from 'expo-constants';
import type { ReactNode } from 'react';

import { BrandMark } from '@/components/shared/BrandMark';
import { StackScreen } from '@/components/shell/AppScreen';
import {
  Caption,
  Card,
  Column,
  ListCard,
  ListRow,
  Notice,
  Row,
  ScrollContent,
  Section,
  Text,
} from '@/design-system';

export function AboutScreen(): ReactNode {
  return (
    <StackScreen title="About and privacy">
      <ScrollContent isTextOnly>
        <Card>
          <Row gap="lg">
            <BrandMark diameter={64} />
            <Column fill>
              <Text variant="heading">Modicum</Text>
              <Caption>{`Version ${Constants.expoConfig?.version}`}</Caption>
            </Column>
          </Row>
        </Card>
        <Notice
          title="This is not medical advice"
          message="The targets are meant for healthy people. If you are pregnant, have a condition or take medicine, ask a clinician before you change what you take."
        />
        <Section title="What is stored, and where">
          <ListCard>
            <ListRow
              title="On this phone"
              subtitle="Your profile, targets, supplements, entries and reminders, and a copy of other apps’ daily totals. They are left out of cloud backups."
            />
            <ListRow
              title="In your health app"
              subtitle="What you log, if you allow it. Your phone’s own settings decide who else can read it there."
            />
            <ListRow
              title="In a backup file"
              subtitle="Only when you make one, and only where you put it."
            />
            <ListRow
              title="Nowhere else"
              subtitle="Modicum has no account, server, ads or analytics, and never goes online."
            />
          </ListCard>
        </Section>
        <Section title="Where the figures come from">
          <ListCard>
            <ListRow
              title="Targets and upper limits"
              subtitle="The Dietary Reference Intakes of the National Academies (2019 summary tables), as listed by the NIH."
            />
            <ListRow
              title="Label units"
              subtitle="The conversion factors of the NIH Dietary Supplement Label Database and the USDA Dietary Supplement Ingredient Database."
            />
          </ListCard>
        </Section>
      </ScrollContent>
    </StackScreen>
  );
}
