import { inspect } from 'node:util';

import { type AisReport, isSuspectReport } from '@towboard/domain';

import { type ParseResult, type RejectionReason, validateReport } from './parseResult';

const MAX_SAMPLE_LENGTH = 200;

export interface RejectionSummary {
  rejected_count: number;
  rejected_reasons: Partial<Record<RejectionReason, number>>;
  /** The first rejected line or item. */
  rejected_sample: { reason: RejectionReason; input: string } | null;
}

export interface IngestCounts extends RejectionSummary {
  stored_count: number;
  ignored_count: number;
}

/** The valid reports of one request or one interval of the feed, and counts of the other input. */
export class ReportBatch {
  private inputCount = 0;
  private readonly reportsByMmsi = new Map<string, Map<number, AisReport>>();
  private readonly rejections: RejectionSummary = {
    rejected_count: 0,
    rejected_reasons: {},
    rejected_sample: null,
  };

  addResult(parsed: ParseResult, input: unknown, nowMs: number): void {
    this.inputCount += 1;
    const result = typeof parsed === 'string' ? parsed : validateReport(parsed, nowMs);
    if (typeof result !== 'string') this.addReport(result);
    else if (result !== 'ignored') this.addRejection(result, input);
  }

  /** Replaces a report with the same `reportedAtMs`, unless only the new `report` is suspect. */
  addReport(report: AisReport): void {
    const reportsByTime = this.reportsByMmsi.get(report.mmsi) ?? new Map<number, AisReport>();
    this.reportsByMmsi.set(report.mmsi, reportsByTime);
    const previous = reportsByTime.get(report.reportedAtMs);
    if (previous && !isSuspectReport(previous) && isSuspectReport(report)) return;
    reportsByTime.set(report.reportedAtMs, report);
  }

  listMmsis(): string[] {
    return [...this.reportsByMmsi.keys()];
  }

  listReports(mmsi: string): AisReport[] {
    return [...(this.reportsByMmsi.get(mmsi)?.values() ?? [])];
  }

  getCounts(storedCount: number): IngestCounts {
    return {
      stored_count: storedCount,
      ignored_count: this.inputCount - storedCount - this.rejections.rejected_count,
      ...this.rejections,
    };
  }

  private addRejection(reason: RejectionReason, input: unknown): void {
    const { rejections } = this;
    rejections.rejected_count += 1;
    rejections.rejected_reasons[reason] = (rejections.rejected_reasons[reason] ?? 0) + 1;
    if (rejections.rejected_sample) return;
    const text = typeof input === 'string' ? input : inspect(input, { breakLength: Infinity });
    rejections.rejected_sample = { reason, input: text.slice(0, MAX_SAMPLE_LENGTH) };
  }
}
