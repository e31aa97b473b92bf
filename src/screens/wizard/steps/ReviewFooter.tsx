// STUB
import type { StepProps } from '../stepProps';

export const ReviewFooter: (props: StepProps) => null = () => null;
