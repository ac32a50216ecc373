import { Fragment, type ReactNode } from 'react';

import type { Option } from '@/components/ui/inputProps';
import { Row } from '@/components/ui/Layout';
import { SegmentedControl } from '@/components/ui/SegmentedControl';
import { useUrlParams } from '@/hooks/console/useUrlParams';

import { ScrollingGroup } from './toolbarParts';

interface Tab extends Option {
  content: ReactNode;
}

/** The lists on a record's page, one at a time. The selection is the URL's `tab` parameter. */
export function RecordTabs({ tabs }: { tabs: [Tab, ...Tab[]] }) {
  const { params, replaceParams } = useUrlParams<'tab'>();
  const selectedTab = tabs.find(({ value }) => value === params.tab) ?? tabs[0];
  return (
    <>
      <Row>
        <ScrollingGroup>
          <SegmentedControl
            label="Show"
            options={tabs}
            value={selectedTab.value}
            onChange={(tab) => replaceParams({ tab })}
          />
        </ScrollingGroup>
      </Row>
      <Fragment key={selectedTab.value}>{selectedTab.content}</Fragment>
    </>
  );
}
