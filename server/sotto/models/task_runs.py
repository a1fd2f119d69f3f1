from datetime import datetime

from sqlalchemy.orm import Mapped, mapped_column

from sotto.models.base import Base


class TaskRun(Base):
    """The latest successful run of a periodic task."""

    __tablename__ = "task_runs"

    task_name: Mapped[str] = mapped_column(primary_key=True)
    finished_at: Mapped[datetime]
