// What the meter printed, drawn from the bytes that it received.

import { memo } from 'react';
import { traceBitmap } from '../../../src/domain/signature/bitmap';
import type { Paper } from '../../simulator/MeterPrinter';
import { Group } from './controls';

export const PrintedPaper = memo(function PrintedPaper({ papers }: { papers: Paper[] }) {
  const sheets = papers.map(({ lines, request: { signature } }, index) => (
    <figure key={index} className="paper" data-testid="paper">
      <pre>{lines.join('\n')}</pre>
      {signature && (
        <svg
          role="img"
          aria-label="Printed signature"
          viewBox={`0 0 ${signature.width} ${signature.height}`}
        >
          <path d={traceBitmap(signature.pixels)} stroke="black" />
        </svg>
      )}
    </figure>
  ));
  return (
    <Group title="Printer">
      {sheets.length > 0 ? sheets.reverse() : <p>Nothing printed yet.</p>}
    </Group>
  );
});
