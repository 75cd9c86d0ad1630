// Renders the generated part of docs/api.md: one section for each resource, with its routes and their fields.
import {hasPermission} from '@yolkasa/books/roles';
import {listRoutes} from './routeSchemas.js';

export const GENERATED_MARKER =
  '<!-- `npm run docs:api` writes the rest of this page. -->';

const ACCESS_LABELS = {public: 'Anyone', user: 'User', member: 'Member'};

const toCode = text => `\`${text}\``;

const renderTable = (headings, rows) =>
  [headings, headings.map(() => '---'), ...rows]
    .map(cells => `| ${cells.join(' | ')} |`)
    .join('\n');

const describeAccess = ({access = 'member', permission}) =>
  permission && !hasPermission('staff', permission)
    ? 'Owner'
    : ACCESS_LABELS[access];

function describeRule({name, args}, type) {
  const subject = type === 'number' ? '' : 'length ';
  return {
    min: `${subject}≥ ${args?.limit}`,
    max: `${subject}≤ ${args?.limit}`,
    precision: `${args?.limit} decimals`,
    sign: args?.sign,
  }[name];
}

function describeValue({type, flags = {}, allow, rules = []}) {
  if (flags.only) {
    return allow.map(toCode).join(', ');
  }
  return [
    flags.description ?? type,
    ...rules.map(rule => describeRule(rule, type)),
  ]
    .filter(Boolean)
    .join(', ');
}

function describePresence({flags = {}, whens}) {
  if (whens) {
    return 'depends on other fields';
  }
  if (flags.presence === 'required') {
    return 'required';
  }
  const hasDefault = ['string', 'number', 'boolean'].includes(
    typeof flags.default,
  );
  return hasDefault ? `default ${toCode(flags.default)}` : 'optional';
}

/** Takes the `keys` of a joi description, and returns a row for each field and for each field of its lines. */
const listFieldRows = (keys = {}, prefix = '') =>
  Object.entries(keys).flatMap(([name, field]) => [
    [toCode(prefix + name), describeValue(field), describePresence(field)],
    ...listFieldRows(field.items?.[0].keys, `${name}[].`),
  ]);

const listQueryNames = schema =>
  Object.entries(schema?.describe().keys ?? {})
    .map(([name, {flags}]) =>
      toCode(flags?.presence === 'required' ? name : `${name}?`),
    )
    .join(', ');

function groupBy(items, getKey) {
  const groups = new Map();
  items.forEach(item =>
    groups.set(getKey(item), [...(groups.get(getKey(item)) ?? []), item]),
  );
  return [...groups];
}

function renderResource([resource, routes]) {
  const routeRows = routes.map(route => [
    toCode(route.name),
    describeAccess(route.config),
    listQueryNames(route.querySchema),
  ]);
  const bodies = groupBy(
    routes.filter(route => route.bodySchema),
    route => route.bodySchema,
  );
  return [
    `### /${resource}`,
    renderTable(['Route', 'Access', 'Query'], routeRows),
    ...bodies.flatMap(([schema, schemaRoutes]) => [
      `Body of ${schemaRoutes.map(route => toCode(route.name)).join(' and ')}:`,
      renderTable(
        ['Field', 'Value', 'Presence'],
        listFieldRows(schema.describe().keys),
      ),
    ]),
  ].join('\n\n');
}

export const renderRoutes = server =>
  groupBy(
    listRoutes(server),
    route => route.url.replace('/v1', '').split('/')[1],
  )
    .map(renderResource)
    .join('\n\n');
