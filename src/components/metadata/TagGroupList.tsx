import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Card } from '@/components/ui/Card';
import type { IconName } from '@/components/ui/Icon';
import {
  METADATA_GROUP_IDS,
  type Coordinates,
  type MetadataGroupId,
  type MetadataReport,
} from '@/domain/metadata';
import { useFormatters } from '@/hooks/useFormatters';
import { colors, sectionColors } from '@/theme/tokens';

import { TagGroupRow } from './TagRows';

const COORDINATE_FRACTION_DIGITS = 4;

const GROUP_STYLES: Record<MetadataGroupId, { icon: IconName; color: string }> = {
  location: { icon: 'location', color: colors.error },
  camera: { icon: 'camera', color: colors.warning },
  date: { icon: 'calendar', color: sectionColors.convert },
  other: { icon: 'pricetags', color: sectionColors.smart },
};

interface TagGroupListProps {
  title?: string;
  /** A group without its summary value (`coordinates`, `cameraName`, `capturedAt`) shows its tag count. */
  report: Pick<MetadataReport, 'groups'> & Partial<MetadataReport>;
  /** Further rows, after the groups. */
  children?: ReactNode;
}

/** A Card with one expandable row, `tag-group-<id>`, for each group that has tags. */
export function TagGroupList({ title, report, children }: TagGroupListProps): ReactElement {
  const { t, i18n } = useTranslation('metadata');
  const { formatNumber } = useFormatters();
  const { groups, coordinates, cameraName, capturedAt } = report;

  function formatCoordinates({ latitude, longitude }: Coordinates): string {
    const formatDegrees = (degrees: number): string =>
      formatNumber(Math.abs(degrees), COORDINATE_FRACTION_DIGITS);
    return t('coordinates', {
      latitude: t(latitude < 0 ? 'degrees.south' : 'degrees.north', { value: formatDegrees(latitude) }),
      longitude: t(longitude < 0 ? 'degrees.west' : 'degrees.east', { value: formatDegrees(longitude) }),
    });
  }

  /** `localTime` has no time zone. Parsing and formatting it as UTC preserves its digits. */
  function formatLocalTime(localTime: string): string | null {
    const date = new Date(`${localTime}Z`);
    if (Number.isNaN(date.getTime())) return null;
    return date.toLocaleString(i18n.language, { dateStyle: 'long', timeStyle: 'short', timeZone: 'UTC' });
  }

  const summaries = {
    location: coordinates && formatCoordinates(coordinates),
    camera: cameraName && `${cameraName} · ${t('detailCount', { count: groups.camera.length })}`,
    date: capturedAt && formatLocalTime(capturedAt),
    other: null,
  };

  return (
    <Card title={title}>
      {METADATA_GROUP_IDS.filter((id) => groups[id].length > 0).map((id) => (
        <TagGroupRow
          key={id}
          {...GROUP_STYLES[id]}
          title={t(`groups.${id}`)}
          summary={summaries[id] || t('detailCount', { count: groups[id].length })}
          tags={groups[id]}
          testID={`tag-group-${id}`}
        />
      ))}
      {children}
    </Card>
  );
}
