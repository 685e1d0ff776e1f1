/** Every stated size limit. Each is set well above real use. */
export const LIMITS = {
  ingestBytes: 5 * 1024 * 1024,
  ingestReadings: 50_000,
  ingestListEntries: 100,
  bodyBytes: 64 * 1024,
  jsonDepth: 16,
  jsonObjectsAndLists: 300_000,
  ingestBytesInFlight: 32 * 1024 * 1024,
  otherBytesInFlight: 8 * 1024 * 1024,
  connections: 10_000,
  stalledRequestMs: 30_000,
  wholeRequestMs: 300_000,
  nameLength: 80,
  tagLength: 200,
  noteLength: 1000,
  passwordLength: 200,
  plantsPerOrganisation: 500,
  parametersPerPlant: 500,
  unmappedTagsPerPlant: 200,
  equipmentPerPlant: 200,
  rulesPerParameter: 50,
  alertsPerPage: 500,
  alertsPerAcknowledgement: 1000,
  entriesPerTimeline: 200,
  muteDays: 7,
  muteReasonLength: 200,
  chartPoints: 1000,
  periodDays: 366,
  /** Waiting or being made, in one organisation. */
  reportsAtOnce: 10,
  /** In each list of a PDF. The CSV has them all. */
  reportListRows: 500,
  reportSummaryGaps: 100,
  /** Invites and reset codes together, in a day. */
  mailsPerOrganisation: 100,
  /** In a day: this many invites, and as many reset codes. */
  mailsPerServer: 500,
  /** In a day, apart from those above. A trip that nobody answers makes about 150. */
  alertMailsPerMember: 500,
  alertMailsPerOrganisation: 5000,
  socketFrameBytes: 64 * 1024,
  socketsPerAccount: 250,
} as const;
