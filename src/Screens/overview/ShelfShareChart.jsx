import { useState } from "react";
import { StyleSheet, View } from "react-native";
import Svg, { Circle, G, Line, Polyline, Text as SvgText } from "react-native-svg";
import { countDaysBetween, describeDate } from "../../../rules/dates.js";
import { colors, typography } from "../../Config/theme.js";

const CHART_HEIGHT = 168;
const MARGINS = { top: 10, right: 8, bottom: 26, left: 40 };
const AXIS_STEP_PERCENT = 10;
const MAX_DOT_COUNT = 45;
const LABEL_PROPS = {
    fill: colors.textSecondary,
    fontFamily: typography.caption.fontFamily,
    fontSize: typography.caption.fontSize,
};

/** Returns the lowest, middle and highest grid values, on round numbers around the data. */
const getGridPercents = series => {
    const percents = series.map(point => point.percent);
    const lowest = Math.max(
        0,
        Math.floor((Math.min(...percents) - 1) / AXIS_STEP_PERCENT) * AXIS_STEP_PERCENT,
    );
    const highest = Math.min(
        100,
        Math.ceil((Math.max(...percents) + 1) / AXIS_STEP_PERCENT) * AXIS_STEP_PERCENT,
    );
    return [lowest, (lowest + highest) / 2, highest];
};

const describePoint = ({ date, percent }) => `${percent}% on ${describeDate(date)}`;

const ChartDrawing = ({ series, from, to, width }) => {
    const gridPercents = getGridPercents(series);
    const [lowest, , highest] = gridPercents;
    const right = width - MARGINS.right;
    const bottom = CHART_HEIGHT - MARGINS.bottom;
    const dayCount = countDaysBetween(from, to);
    const getX = date =>
        MARGINS.left + ((right - MARGINS.left) * countDaysBetween(from, date)) / dayCount;
    const getY = percent =>
        bottom - ((bottom - MARGINS.top) * (percent - lowest)) / (highest - lowest);
    const points = series.map(({ date, percent }) => ({ date, x: getX(date), y: getY(percent) }));

    return (
        <Svg width={width} height={CHART_HEIGHT}>
            {gridPercents.map(percent => (
                <G key={percent} transform={`translate(0, ${getY(percent)})`}>
                    <Line x1={MARGINS.left} x2={right} y1={0} y2={0} stroke={colors.border} />
                    <SvgText
                        {...LABEL_PROPS}
                        x={MARGINS.left - 8}
                        y={4}
                        textAnchor="end"
                    >{`${percent}%`}</SvgText>
                </G>
            ))}
            <Polyline
                points={points.map(({ x, y }) => `${x},${y}`).join(" ")}
                fill="none"
                stroke={colors.brand}
                strokeWidth={2}
                strokeLinejoin="round"
            />
            {points.length <= MAX_DOT_COUNT &&
                points.map(({ date, x, y }) => (
                    <Circle key={date} cx={x} cy={y} r={3} fill={colors.brand} />
                ))}
            <SvgText {...LABEL_PROPS} x={MARGINS.left} y={CHART_HEIGHT - 6}>
                {describeDate(from, "d MMM")}
            </SvgText>
            <SvgText {...LABEL_PROPS} x={right} y={CHART_HEIGHT - 6} textAnchor="end">
                {describeDate(to, "d MMM")}
            </SvgText>
        </Svg>
    );
};

/** `series` has at least two points. A date without audits has no point, rather than a zero. */
const ShelfShareChart = ({ series, from, to }) => {
    const [width, setWidth] = useState(0);
    return (
        <View
            accessible
            role="img"
            aria-label={`Chart of shelf share, from ${describePoint(series[0])} to ${describePoint(series.at(-1))}`}
            onLayout={event => setWidth(event.nativeEvent.layout.width)}
            style={styles.chart}
        >
            {width > 0 && <ChartDrawing series={series} from={from} to={to} width={width} />}
        </View>
    );
};

export default ShelfShareChart;

const styles = StyleSheet.create({
    chart: { height: CHART_HEIGHT, overflow: "hidden" },
});
