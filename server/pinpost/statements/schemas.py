from pydantic import Field

from pinpost.schemas import Schema


class StatementSummary(Schema):
    month: str = Field(examples=["2027-03"])
    opening_balance_cents: int
    closing_balance_cents: int
    transaction_count: int
    is_partial: bool = Field(description='True until the month closes; shown as "so far".')
