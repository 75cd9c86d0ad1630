// The parts of a shared document: an A4-shaped page that is light and unscaled whatever the phone's settings.
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {fonts, radii, spacing, useTheme} from '~theme';
import {joinDetails} from '~translations/formatter';
import BrandMark from '../BrandMark';
import {Column, Row} from '../Stack';
import Text from '../Text';

export const PAGE_WIDTH = 720;
export const PAGE_MIN_HEIGHT = 1018;

export const DocumentText = ({
  size = 12,
  weight = 'regular',
  style,
  ...props
}) => (
  <Text
    allowFontScaling={false}
    style={[
      {
        fontFamily: fonts[weight],
        fontSize: size,
        lineHeight: Math.round(size * 1.5),
      },
      style,
    ]}
    {...props}
  />
);

/** `party` is {name, address, taxOffice, taxNo, phone}. */
export const DocumentParty = ({label, party}) => {
  const {t} = useTranslation();
  const taxDetails = joinDetails(
    party.taxOffice && `${t('fields.taxOffice')}: ${party.taxOffice}`,
    party.taxNo && `${t('fields.taxNo')}: ${party.taxNo}`,
  );
  return (
    <Column fill>
      {label && (
        <DocumentText size={11} weight="medium" color="muted">
          {label}
        </DocumentText>
      )}
      <DocumentText size={15} weight="semiBold">
        {party.name}
      </DocumentText>
      {[party.address, taxDetails, party.phone].filter(Boolean).map(line => (
        <DocumentText key={line} color="muted">
          {line}
        </DocumentText>
      ))}
    </Column>
  );
};

const Stamp = ({label}) => {
  const {colors} = useTheme();
  return (
    <View style={[styles.stamp, {borderColor: colors.negative}]}>
      <DocumentText size={56} weight="bold" color="negative">
        {label}
      </DocumentText>
    </View>
  );
};

/** `stamp` is a word printed across the page. */
export const DocumentPage = ({
  issuer,
  title,
  subtitle,
  pageIndex,
  pageCount,
  footnote,
  stamp,
  children,
}) => {
  const {t} = useTranslation();
  const {colors} = useTheme();
  return (
    <View style={[styles.page, {backgroundColor: colors.card}]}>
      <Row
        align="flex-start"
        gap="xl"
        style={[styles.letterhead, {borderColor: colors.header}]}>
        <DocumentParty party={issuer} />
        <Column align="flex-end">
          <DocumentText size={22} weight="bold">
            {title}
          </DocumentText>
          <DocumentText color="muted" align="right">
            {subtitle}
          </DocumentText>
        </Column>
      </Row>
      <View style={styles.body}>{children}</View>
      <Row>
        <BrandMark size={16} />
        <DocumentText size={10} color="muted" style={styles.footnote}>
          {joinDetails('Yolkasa', footnote)}
        </DocumentText>
        <DocumentText size={10} color="muted">
          {t('documents.pageNumber', {page: pageIndex + 1, total: pageCount})}
        </DocumentText>
      </Row>
      {stamp && <Stamp label={stamp} />}
    </View>
  );
};

const styles = StyleSheet.create({
  page: {
    width: PAGE_WIDTH,
    minHeight: PAGE_MIN_HEIGHT,
    gap: spacing.lg,
    padding: 36,
  },
  letterhead: {paddingBottom: spacing.lg, borderBottomWidth: 2},
  body: {flexGrow: 1, gap: spacing.lg},
  footnote: {flex: 1},
  stamp: {
    position: 'absolute',
    top: '58%',
    alignSelf: 'center',
    paddingHorizontal: spacing.xxl,
    borderWidth: 4,
    borderRadius: radii.card,
    opacity: 0.65,
    transform: [{rotate: '-18deg'}],
  },
});
