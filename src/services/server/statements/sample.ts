import { found } from '../core/refusal';
import { Download, useCase } from '../core/use-case';

export const getSampleStatement = useCase('getSampleStatement', ({ services }) => {
  const bytes = found(services.demoStatement);
  return Promise.resolve(new Download('text/csv; charset=utf-8', bytes, 'sao-ke-mau.csv'));
});
