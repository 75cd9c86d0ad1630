import {Pill, Row, Text} from '~components';
import useFormat from '~hooks/useFormat';

const ProposalHeading = ({tone, label, date}) => {
  const format = useFormat();
  return (
    <Row wrap justify="space-between">
      <Pill tone={tone} label={label} />
      <Text variant="caption" color="muted">
        {format.dayHeading(date)}
      </Text>
    </Row>
  );
};

export default ProposalHeading;
