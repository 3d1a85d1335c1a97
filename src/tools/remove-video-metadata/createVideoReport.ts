import type { MetadataReport, MetadataTag } from '@/domain/metadata';
import type { VideoMetadata } from '@/formats/video/readVideoMetadata';

const MS_PER_MINUTE = 60_000;
const LOCAL_TIME_LENGTH = 'YYYY-MM-DDTHH:mm:ss'.length;

type VideoReport = Pick<MetadataReport, 'groups' | 'coordinates' | 'cameraName' | 'capturedAt'>;

/** The translated values of entries that have no text of their own. */
interface ReportLabels {
  routeTrack: string;
  binaryData: string;
}

/** Uses the phone's time zone, because a movie header records none. */
function toLocalTime(timeMs: number): string {
  const offsetMs = new Date(timeMs).getTimezoneOffset() * MS_PER_MINUTE;
  return new Date(timeMs - offsetMs).toISOString().slice(0, LOCAL_TIME_LENGTH);
}

/** Leaves out the entries without a value. */
function listTags(values: Record<string, string | number | null | undefined>): MetadataTag[] {
  return Object.entries(values).flatMap(([name, value]) =>
    value === null || value === undefined ? [] : [{ name, value: String(value) }],
  );
}

/** Sorts what a video holds into the groups in which photos list their tags. */
export function createVideoReport(metadata: VideoMetadata, labels: ReportLabels): VideoReport {
  const { location, hasLocationTrack, camera, recordedAtMs, otherTags, dataTrackCount } = metadata;
  const coordinates = location.status === 'present' ? location : null;
  const capturedAt = recordedAtMs === null ? null : toLocalTime(recordedAtMs);
  return {
    coordinates,
    cameraName: camera,
    capturedAt,
    groups: {
      location: listTags({
        GPSLatitude: coordinates?.latitude,
        GPSLongitude: coordinates?.longitude,
        GPSTrack: hasLocationTrack ? labels.routeTrack : null,
      }),
      camera: listTags({ Model: camera }),
      date: listTags({ CreationDate: capturedAt }),
      other: [
        ...otherTags.map(({ name, value }) => ({ name, value: value ?? labels.binaryData })),
        ...listTags({ DataTrackCount: dataTrackCount || null }),
      ],
    },
  };
}
