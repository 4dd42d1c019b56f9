/** The limits that the server enforces. Every `Length` counts Unicode code points. */
export const LIMITS = {
  maxMessageLength: 4000,
  maxTaskTitleLength: 140,
  maxTaskDescriptionLength: 4000,
  maxDeclineReasonLength: 500,
  maxRatingCommentLength: 500,
  maxDisplayNameLength: 60,
  maxGroupNameLength: 60,
  minWorkspaceNameLength: 2,
  maxWorkspaceNameLength: 60,
  maxSearchQueryLength: 200,
  maxEmailLength: 254,
  minPasswordLength: 8,
  maxPasswordBytes: 72,

  /** Group sizes include the creator. */
  minGroupSize: 3,
  maxGroupSize: 500,
  maxWatcherCount: 50,
  maxInvitationCount: 100,

  maxFileBytes: 104_857_600,
  maxFileNameLength: 255,
  uploadChunkBytes: 1_048_576,
  maxVoiceDurationSec: 300,
  maxVideoDurationSec: 120,

  maxDocTitleLength: 60,
  maxWhiteboardStrokeCount: 2000,
  maxWhiteboardPointCount: 50_000,
  maxSheetRowCount: 50,
  maxSheetColumnCount: 20,
  maxSheetCellLength: 500,

  maxPageSize: 100,
} as const;
