import { type BinaryOperationNode, OperatorNode, PrimitiveValueListNode } from 'kysely';

export interface ListComparison {
  operator: 'in' | 'not in';
  values: readonly unknown[];
}

/**
 * Recognises `column in (values)`. Both dialects send the values as one parameter, so a list may
 * be empty or very long, and its statement is prepared once whatever its length.
 */
export function listComparisonOf({
  operator,
  rightOperand,
}: BinaryOperationNode): ListComparison | null {
  if (!OperatorNode.is(operator) || !PrimitiveValueListNode.is(rightOperand)) return null;
  if (operator.operator !== 'in' && operator.operator !== 'not in') return null;
  return { operator: operator.operator, values: rightOperand.values };
}
