// Issuing and voiding need the server's answer, so they skip the outbox. Both resolve with the books up to date.
import {useMemo} from 'react';
import {issueInvoice, voidInvoice} from '~services/invoicing';
import useReplica from './useReplica';

const useInvoiceChanges = () => {
  const replica = useReplica();
  return useMemo(
    () => ({
      issueInvoice: (id, fields) => issueInvoice(replica, id, fields),
      voidInvoice: id => voidInvoice(replica, id),
    }),
    [replica],
  );
};

export default useInvoiceChanges;
