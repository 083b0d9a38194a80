import { pieChart } from './pie';
import { singleChart } from './single';
import { yearlyChart } from './yearly';

export const STANDARD_DEFINITIONS = [singleChart, pieChart, yearlyChart];
