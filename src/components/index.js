// The shared kit.
export {default as ArchivableRow} from './ArchivableRow';
export {default as BrandMark} from './BrandMark';
export {default as Button} from './Button';
export {Card, CARD_PADDING, CardSegment, RowGroup} from './Card';
export {CheckMark, CheckRow} from './CheckRow';
export {Chip, ChipScroller} from './Chip';
export {default as DateFilterChips} from './DateFilterChips';
export {default as DetailRow} from './DetailRow';
export {default as Divider} from './Divider';
export {
  DocumentPage,
  DocumentParty,
  DocumentText,
} from './documents/DocumentPage';
export {default as DocumentScreen} from './documents/DocumentScreen';
export {default as DocumentTable} from './documents/DocumentTable';
export {paginateRows} from './documents/paginateRows';
export {EmptyView, NoMatchesView} from './EmptyView';
export {CheckField, ChoiceField} from './forms/ChoiceField';
export {DateField, DateInput, useDatePicker} from './forms/DateField';
export {default as FieldFrame} from './forms/FieldFrame';
export {Form, FormError, SubmitBar} from './forms/Form';
export {connectField} from './forms/formContext';
export {NumberField} from './forms/NumberField';
export {default as PasswordField} from './forms/PasswordField';
export {default as RecordActions} from './forms/RecordActions';
export {RecordField} from './forms/RecordField';
export {SelectField, SelectInput} from './forms/SelectField';
export {default as TaxNumberField} from './forms/TaxNumberField';
export {LabeledInput, TextField} from './forms/TextField';
export {HeaderFigure, HeaderStat} from './HeaderFigures';
export {default as HistoryLink} from './HistoryLink';
export {default as Icon} from './Icon';
export {default as IconBadge} from './IconBadge';
export {default as IconButton} from './IconButton';
export {default as AccountDocumentScreen} from './ledger/AccountDocumentScreen';
export {describeEntry} from './ledger/describeEntry';
export {CardList, List} from './List';
export {default as ListRow} from './ListRow';
export {Money, MoneyFigure} from './Money';
export {default as Notice} from './Notice';
export {default as Pill} from './Pill';
export {CATEGORY_ICONS, METHOD_ICONS, RECORD_ICONS} from './recordIcons';
export {default as RouteLabel} from './RouteLabel';
export {BottomBar, Screen, ScrollBody} from './Screen';
export {default as ScreenHeader} from './ScreenHeader';
export {default as SectionHeading} from './SectionHeading';
export {default as SegmentedControl} from './SegmentedControl';
export {default as Sheet} from './Sheet';
export {default as SplitBar} from './SplitBar';
export {Column, Row} from './Stack';
export {default as Text} from './Text';
export {default as Touchable} from './Touchable';
