const SAMPLE_ROW_COUNT = 100;

/**
 * Collects the response of an import. It lists every row that staff must act
 * on or know about, and only the first rows of those that need nothing.
 */
export function createReport(attachLines) {
  const counts = {
    create: 0,
    attach: 0,
    unconfirmed: 0,
    unchanged: 0,
    erased: 0,
    problem: 0,
  };
  const rows = [];

  function addRow({ line, action: matchedAction, member, problems, user }) {
    const action =
      matchedAction === 'attach' && !attachLines.has(line)
        ? 'unconfirmed'
        : matchedAction;
    counts[action] += 1;
    if (action === 'problem' || action === 'erased') {
      rows.push({
        line,
        action,
        problems,
        member: { fullName: member.fullName },
      });
    } else if (
      matchedAction === 'attach' ||
      counts[action] <= SAMPLE_ROW_COUNT
    ) {
      const account = user && {
        id: user.id,
        fullName: user.fullName,
        endDate: user.membershipEndDate,
      };
      rows.push({ line, action, problems, member, account });
    }
  }

  return { counts, rows, addRow };
}
