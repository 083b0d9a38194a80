import { range, sum } from 'd3-array';
import fc from 'fast-check';

import { getBordersPath, listWorldOrigins } from './borders';
import { clusterCells, findNextPoint, findSplitViewport, groupIntoCells } from './clusters';
import { buildGraticule, buildScaleBar } from './graticule';
import { measureWrappedBounds, projectLatitude, projectLongitude } from './mercator';
import { buildLine, buildLinePath, measureLineBounds, sampleLine } from './routeLine';
import {
  convertRegionToViewport,
  convertViewportToRegion,
  fitViewport,
  MAX_SCALE,
  projectToScreen,
  zoomViewport,
} from './viewport';

const SIZE = { width: 360, height: 300 };
const MARKER_SIZE = { width: 50, height: 44 };

const projectCoordinates = (coordinates) => ({
  xs: coordinates.map(([, longitude]) => projectLongitude(longitude)),
  ys: coordinates.map(([latitude]) => projectLatitude(latitude)),
});
const fitPoints = (points, size = SIZE) => fitViewport(measureWrappedBounds(points), size);
const getScreenPosition = (viewport, { xs, ys }, index) =>
  projectToScreen(viewport, { x: xs[index], y: ys[index] });

function buildClusters(points, viewport) {
  const cells = groupIntoCells(points, viewport, { cellSize: 10, margin: 0 });
  return clusterCells(points, cells, viewport, { markerSize: MARKER_SIZE, maxCount: 60 });
}

const coordinateLists = fc.array(
  fc.tuple(fc.double({ min: -90, max: 90, noNaN: true }), fc.double({ min: -180, max: 180, noNaN: true })),
  { minLength: 1, maxLength: 30 },
);

describe('viewport', () => {
  test('a fitted viewport shows every point', () => {
    fc.assert(
      fc.property(coordinateLists, (coordinates) => {
        const points = projectCoordinates(coordinates);
        const viewport = fitPoints(points);
        return coordinates.every((_, index) => {
          const { left, top } = getScreenPosition(viewport, points, index);
          return left >= 0 && left <= SIZE.width && top >= 0 && top <= SIZE.height;
        });
      }),
    );
  });

  test('points on both sides of 180° are fitted across it', () => {
    const region = convertViewportToRegion(
      fitPoints(
        projectCoordinates([
          [-17, 178],
          [-14, -172],
        ]),
      ),
    );

    expect(Math.abs(region.longitude)).toBeGreaterThan(175);
    expect(region.longitudeDelta).toBeLessThan(20);
  });

  test('identical points are centred with their surroundings', () => {
    const region = convertViewportToRegion(
      fitPoints(
        projectCoordinates([
          [48, 2],
          [48, 2],
        ]),
      ),
    );

    expect(region).toMatchObject({
      latitude: expect.closeTo(48),
      longitude: expect.closeTo(2),
      longitudeDelta: expect.closeTo(0.12),
    });
  });

  test('the region of the whole world stays within what a map accepts', () => {
    const region = convertViewportToRegion(
      fitPoints(
        projectCoordinates([
          [90, -180],
          [0, 0],
          [-90, 180],
        ]),
      ),
    );

    expect(region.longitudeDelta).toBeLessThan(360);
    expect(Math.abs(region.latitude) + region.latitudeDelta / 2).toBeLessThan(90);
  });

  test('a region converts back to its viewport', () => {
    const viewport = { x: 0.6, y: 0.3, scale: 2000, ...SIZE };

    const result = convertRegionToViewport(convertViewportToRegion(viewport), SIZE, {
      hasCenterLatitude: false,
    });

    expect(result).toMatchObject({
      x: expect.closeTo(0.6, 6),
      y: expect.closeTo(0.3, 6),
      scale: expect.closeTo(2000),
    });
  });

  test('the negative width that Android reports across 180° is read as the short way round', () => {
    const region = { latitude: 0, longitude: 180, latitudeDelta: 8, longitudeDelta: -350 };

    expect(convertRegionToViewport(region, SIZE, { hasCenterLatitude: false }).scale).toBe(360 * 36);
  });

  test('a zoom keeps the content under its focus in place', () => {
    const viewport = { x: 0.5, y: 0.5, scale: 1000, ...SIZE };
    const point = { x: 0.6, y: 0.45 };
    const { left, top } = projectToScreen(viewport, point);

    const position = projectToScreen(zoomViewport(viewport, 3, left, top), point);

    expect(position).toEqual({ left: expect.closeTo(left), top: expect.closeTo(top) });
  });
});

describe('clusters', () => {
  const densePoints = projectCoordinates(
    range(20_000).map((index) => [(index * 0.618034) % 1, (index * 0.754878) % 1]),
  );

  test('every point belongs to exactly one cluster', () => {
    const clusters = buildClusters(densePoints, fitPoints(densePoints));

    expect(sum(clusters, ({ pointCount }) => pointCount)).toBe(20_000);
    expect(new Set(clusters.flatMap(({ cells }) => cells.flat())).size).toBe(20_000);
  });

  test('a large screen gets no more than the maximum count', () => {
    const viewport = fitPoints(densePoints, { width: 1024, height: 1024 });

    expect(buildClusters(densePoints, viewport).length).toBeLessThanOrEqual(60);
  });

  test('markers do not overlap', () => {
    const viewport = fitPoints(densePoints);
    const positions = buildClusters(densePoints, viewport).map(({ pointIndex }) =>
      getScreenPosition(viewport, densePoints, pointIndex),
    );

    const countOverlaps = (position) =>
      positions.filter(
        ({ left, top }) =>
          Math.abs(left - position.left) < MARKER_SIZE.width &&
          Math.abs(top - position.top) < MARKER_SIZE.height,
      ).length;
    expect(new Set(positions.map(countOverlaps))).toEqual(new Set([1]));
  });

  test('points outside the viewport get no marker', () => {
    const points = projectCoordinates([
      [0, 0],
      [0, 40],
    ]);

    const clusters = buildClusters(points, { x: 0.5, y: 0.5, scale: 10_000, ...SIZE });

    expect(clusters).toMatchObject([{ pointIndex: 0, pointCount: 1 }]);
  });

  test('the split viewport separates the points of a cluster', () => {
    const points = projectCoordinates([
      [0, 0],
      [0, 0.01],
      [0, 40],
    ]);
    const viewport = fitPoints(points);
    const [cluster] = buildClusters(points, viewport);

    const clusters = buildClusters(points, findSplitViewport(points, cluster, viewport));

    expect(clusters.map(({ pointCount }) => pointCount)).toEqual([1, 1]);
  });

  test.each([
    ['identical points', 0, 1000],
    ['the closest zoom', 1e-6, MAX_SCALE],
  ])('a cluster cannot be split at %s', (_, longitude, scale) => {
    const points = projectCoordinates([
      [0, 0],
      [0, longitude],
    ]);
    const viewport = { x: 0.5, y: 0.5, scale, ...SIZE };

    expect(findSplitViewport(points, buildClusters(points, viewport)[0], viewport)).toBeNull();
  });

  test('the next point wraps around to the first', () => {
    const cluster = { cells: [[4, 7], [9]] };

    expect([null, 4, 7, 9].map((pointIndex) => findNextPoint(cluster, pointIndex))).toEqual([4, 7, 9, 4]);
  });
});

describe('route line', () => {
  const SPIKE_INDEX = 123_457;
  let longLine;
  beforeAll(async () => {
    const coordinates = range(200_000).map((index) => [index === SPIKE_INDEX ? 1 : 0, index / 10_000]);
    longLine = await buildLine(projectCoordinates(coordinates));
  });
  const fitLine = (line) => fitViewport(measureLineBounds(line), SIZE);

  test('200,000 points are drawn as at most 5,000, in order', () => {
    const indexes = sampleLine(longLine, fitLine(longLine));

    expect(indexes.length).toBeLessThanOrEqual(5000);
    expect(indexes.every((index, position) => position === 0 || index > indexes[position - 1])).toBe(true);
  });

  test('sampling keeps both ends and a spike', () => {
    expect(sampleLine(longLine, fitLine(longLine))).toEqual(
      expect.arrayContaining([0, SPIKE_INDEX, 199_999]),
    );
  });

  test('a close viewport gets every point that it shows', () => {
    const viewport = { x: longLine.xs[50_000], y: 0.5, scale: 10_000_000, ...SIZE };

    expect(sampleLine(longLine, viewport)).toEqual(expect.arrayContaining(range(49_900, 50_100)));
  });

  test('a route across 180° is one unbroken path', async () => {
    const line = await buildLine(
      projectCoordinates([
        [0, 179],
        [0, -179],
      ]),
    );

    expect(buildLinePath(line, [0, 1], fitLine(line))).toBe('M72,150L322,150');
  });

  test('a step over the far side of the world leaves at one edge and enters at the other', async () => {
    const line = await buildLine(
      projectCoordinates([
        [0, 170],
        [0, -170],
      ]),
    );

    const path = buildLinePath(line, [0, 1], { x: 0.5, y: 0.5, scale: 360, ...SIZE });

    expect(path).toBe('M350,150L370,150M-10,150L10,150');
  });
});

describe('grid', () => {
  const listLabels = (lines) => lines.map(({ label }) => label);

  test('longitudes change hemisphere at 180°', () => {
    const { meridians } = buildGraticule({ x: 1, y: 0.5, scale: 4000, ...SIZE });

    expect(listLabels(meridians)).toEqual(['170°E', '180°', '170°W']);
  });

  test('a close viewport labels its lines with enough decimals', () => {
    const { parallels } = buildGraticule({
      x: 0.5,
      y: projectLatitude(-33.86),
      scale: 8_000_000,
      width: 360,
      height: 150,
    });

    expect(listLabels(parallels)).toEqual(['33.862°S', '33.860°S', '33.858°S']);
  });

  test('the scale bar shows a round distance at the latitude of the centre', () => {
    // 1 km to a point at the equator is 500 m at 60°.
    const scaleBar = buildScaleBar({ y: projectLatitude(60), scale: 40_030 }, 'metric');

    expect(scaleBar).toEqual({ label: '20 km', width: expect.closeTo(40) });
  });

  test('the borders are closed shapes with finite coordinates', () => {
    expect(getBordersPath()).toMatch(/^(M[-\d,L]+Z){200,}$/);
  });

  test('a viewport across 180° shows two copies of the world', () => {
    const origins = listWorldOrigins({ x: 1, y: 0.5, scale: 1000, ...SIZE });

    expect(origins.map(({ left }) => left)).toEqual([-820, 180]);
  });
});
