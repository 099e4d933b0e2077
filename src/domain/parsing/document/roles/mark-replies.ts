import { type AnalysedLine, hasEvidence, isMeasuredFood } from './analysed-line';

/** A second sender may add an ingredient or a step. */
function hasRowWording(analysis: AnalysedLine): boolean {
  return (
    (isMeasuredFood(analysis) || hasEvidence(analysis, 'instruction')) &&
    !hasEvidence(analysis, 'narrative', 'question')
  );
}

/** Marks the lines of a chat whose sender differs from that of the first measured food. */
export function markReplies(lines: readonly AnalysedLine[]): AnalysedLine[] {
  let sender: string | undefined;
  const senders = lines.map(({ line }) => (sender = line.sender ?? sender));
  const author = senders[lines.findIndex((analysis) => isMeasuredFood(analysis) && hasRowWording(analysis))];
  return lines.map((analysis, index) => {
    const isReply = author !== undefined && (senders[index] ?? author) !== author && !hasRowWording(analysis);
    return isReply && analysis.insertion !== 'control' ? { ...analysis, insertion: 'reply' } : analysis;
  });
}
