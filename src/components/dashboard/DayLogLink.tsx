import type { ReactNode } from 'react';

import { openDayLog } from '@/components/shared/routes';
import { Caption, Icon, ListCard, ListRow, Row, Touchable } from '@/design-system';
import { formatCount } from '@/domain/text';

export function DayLogLink({ logCount }: { logCount: number }): ReactNode {
  const countText = formatCount(logCount, 'item');
  return (
    <Touchable aria-label={`Day log, ${countText}`} onPress={openDayLog}>
      <ListCard>
        <ListRow
          leading={<Icon name="dayLog" color="action" size={22} />}
          title="Day log"
          trailing={
            <Row gap="xs">
              <Caption>{countText}</Caption>
              <Icon name="next" size={20} />
            </Row>
          }
        />
      </ListCard>
    </Touchable>
  );
}
