"""The messages that are relayed between a Viewer and a Station.

`peer_id` names the recipient in a message to the server, and the sender in a message from it.
"""

from typing import Literal
from uuid import UUID

from sunpatch.schemas import ApiModel


class IceCandidate(ApiModel):
    candidate: str
    sdp_mid: str | None
    sdp_m_line_index: int | None


class OfferMessage(ApiModel):
    type: Literal["offer"]
    peer_id: UUID
    connection_id: UUID
    sdp: str
    session_id: UUID | None


class AnswerMessage(ApiModel):
    type: Literal["answer"]
    peer_id: UUID
    connection_id: UUID
    sdp: str


class IceMessage(ApiModel):
    type: Literal["ice"]
    peer_id: UUID
    connection_id: UUID
    candidate: IceCandidate


SignallingMessage = OfferMessage | AnswerMessage | IceMessage
