export interface MonitoringTables {
  telemetryEvents: {
    name: string;
    platform: string;
    code: string | null;
    stackFrames: string[] | null;
    createdAt: string;
  };
}
