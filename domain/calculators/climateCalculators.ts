import {
  calculateDewPointC,
  calculateVpdKpa,
  CLIMATE_TARGETS,
} from '../plan/climate';
import { defineCalculator } from './calculator';
import {
  buildErrorResult,
  buildTargetResult,
  type CalculatorResult,
} from './result';

type Warning = Pick<CalculatorResult, 'verdict' | 'message'>;

const CM3_PER_M3 = 1_000_000;
/** One litre of gas in one m³ of air. */
const PPM_PER_LITRE_PER_M3 = 1000;
const CO2_GRAMS_PER_LITRE = 1.8;
const CO2_CAUTION_PPM = 1500;
const CO2_LIMIT_PPM = 5000;

const CONDENSATION_WARNING: Warning = {
  verdict: 'condensation',
  message: { code: 'condensation' },
};
const CO2_WARNING: Warning = {
  verdict: 'caution',
  message: {
    code: 'co2Caution',
    amount: { value: CO2_CAUTION_PPM, quantity: 'co2' },
  },
};

export const vpdCalculator = defineCalculator({
  listRows: () => [['tempC', 'rh'], ['leafOffsetC'], ['stage']],
  calculate({ tempC, rh, leafOffsetC, stage }) {
    const vpdKpa = Math.max(calculateVpdKpa(tempC, rh, leafOffsetC), 0);
    return {
      ...buildTargetResult(
        { name: 'leafVpd', value: vpdKpa },
        CLIMATE_TARGETS[stage].vpd,
        stage
      ),
      ...(vpdKpa === 0 && CONDENSATION_WARNING),
      details: [
        { name: 'airVpd', value: calculateVpdKpa(tempC, rh, 0) },
        { name: 'leafTemperature', value: tempC - leafOffsetC },
      ],
    };
  },
});

export const dewPointCalculator = defineCalculator({
  listRows: () => [['tempC', 'rh']],
  calculate({ tempC, rh }) {
    if (rh <= 0) return buildErrorResult({ code: 'noHumidity' });
    const dewPointC = calculateDewPointC(tempC, rh);
    return {
      main: { name: 'dewPoint', value: dewPointC },
      message: { code: 'dewPoint' },
      ...(calculateVpdKpa(tempC, rh) <= 0 && CONDENSATION_WARNING),
      details: [{ name: 'dewPointMargin', value: tempC - dewPointC }],
    };
  },
});

export const co2Calculator = defineCalculator({
  listRows: () => [
    ['currentCo2Ppm', 'targetCo2Ppm'],
    ['roomWidthCm', 'roomDepthCm'],
    ['roomHeightCm'],
  ],
  calculate(values) {
    const { currentCo2Ppm, targetCo2Ppm } = values;
    if (Math.max(currentCo2Ppm, targetCo2Ppm) >= CO2_LIMIT_PPM) {
      return buildErrorResult({
        code: 'co2Dangerous',
        amount: { value: CO2_LIMIT_PPM, quantity: 'co2' },
      });
    }
    if (targetCo2Ppm <= currentCo2Ppm)
      return buildErrorResult({ code: 'co2Reached' });

    const roomM3 =
      (values.roomWidthCm * values.roomDepthCm * values.roomHeightCm) /
      CM3_PER_M3;
    const gasL =
      (roomM3 * (targetCo2Ppm - currentCo2Ppm)) / PPM_PER_LITRE_PER_M3;
    return {
      main: { name: 'co2Volume', value: gasL },
      message: { code: 'co2Dose' },
      ...(targetCo2Ppm > CO2_CAUTION_PPM && CO2_WARNING),
      details: [
        { name: 'co2Weight', value: gasL * CO2_GRAMS_PER_LITRE },
        { name: 'roomVolume', value: roomM3 },
      ],
    };
  },
});
