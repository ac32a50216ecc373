import type { ReportTemplate } from '@crewdocket/domain/schemas/template';

import { LoadMoreButton } from '@/components/console/LoadMoreButton';
import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Chip } from '@/components/ui/Chip';
import { Column, Row } from '@/components/ui/Layout';
import { QueryView } from '@/components/ui/QueryView';
import { useFormatter } from '@/contexts/FormatterContext';
import { useTemplateVersions } from '@/hooks/console/templates';

interface VersionListProps {
  namedTemplateId: string;
  latest: ReportTemplate;
  onOpen: (templateId: string) => void;
}

export function VersionList({ namedTemplateId, latest, onOpen }: VersionListProps) {
  const versions = useTemplateVersions(namedTemplateId);
  const { formatInstant } = useFormatter();

  return (
    <Card title="Versions">
      <QueryView query={versions}>
        {(templates) =>
          templates.map(({ id, version, createdAt, recoveredAt }) => (
            <Row key={id} gap={12}>
              <Column fill>
                <AppText weight="semibold">Version {version}</AppText>
                <AppText variant="label" color="muted">
                  {formatInstant(createdAt, 'dateTime')}
                </AppText>
              </Column>
              {recoveredAt !== null && <Chip label="Recovered" />}
              {id === latest.id && <Chip dot tone="success" label="In use" />}
              <Button
                small
                label="View"
                aria-label={`View version ${version}`}
                variant="secondary"
                onPress={() => onOpen(id)}
              />
            </Row>
          ))
        }
      </QueryView>
      <LoadMoreButton query={versions} />
    </Card>
  );
}
