"""Create the schema."""

import sqlalchemy as sa
from alembic import op
from sqlalchemy.dialects import mysql

revision = "0001"
down_revision = None


def upgrade() -> None:
    # The tables inherit this. Some MySQL builds default to utf8mb3, which rejects emoji.
    op.execute("ALTER DATABASE CHARACTER SET utf8mb4 COLLATE utf8mb4_0900_ai_ci")
    op.create_table(
        "cities",
        sa.Column("slug", sa.String(length=40), nullable=False),
        sa.Column("name", sa.String(length=80), nullable=False),
        sa.Column("country_code", sa.String(length=2), nullable=False),
        sa.Column("time_zone", sa.String(length=64), nullable=False),
        sa.Column("disclosure_hashtag", sa.String(length=50), nullable=False),
        sa.PrimaryKeyConstraint("slug", name=op.f("pk_cities")),
    )
    op.create_table(
        "digest_schedules",
        sa.Column("user_id", sa.BigInteger(), nullable=False),
        sa.Column(
            "kind",
            sa.Enum(
                "invitations",
                "requests",
                "moderation",
                name="digestkind",
                native_enum=False,
                length=40,
            ),
            nullable=False,
        ),
        sa.Column("next_allowed_at", mysql.DATETIME(fsp=6), nullable=False),
        sa.PrimaryKeyConstraint("user_id", "kind", name=op.f("pk_digest_schedules")),
    )
    op.create_table(
        "matching_candidates",
        sa.Column("creator_id", sa.BigInteger(), autoincrement=False, nullable=False),
        sa.Column("city_slug", sa.String(length=40), nullable=False),
        sa.Column("ranking_score", sa.Numeric(precision=2, scale=1), nullable=False),
        sa.PrimaryKeyConstraint("creator_id", "city_slug", name=op.f("pk_matching_candidates")),
    )
    op.create_index(
        op.f("ix_matching_candidates_city_slug_ranking_score_creator_id"),
        "matching_candidates",
        ["city_slug", "ranking_score", "creator_id"],
        unique=False,
    )
    op.create_table(
        "matching_lock",
        sa.Column("id", sa.Integer(), autoincrement=False, nullable=False),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_matching_lock")),
    )
    op.create_table(
        "matching_tasks",
        sa.Column("experience_id", sa.BigInteger(), autoincrement=False, nullable=False),
        sa.Column("is_daily", sa.Boolean(), nullable=False),
        sa.Column("batch_count", sa.Integer(), server_default="0", nullable=False),
        sa.Column("invitation_count", sa.Integer(), nullable=False),
        sa.Column(
            "cursor_score", sa.Numeric(precision=2, scale=1), server_default="9.9", nullable=False
        ),
        sa.Column("cursor_creator_id", sa.BigInteger(), server_default="0", nullable=False),
        sa.PrimaryKeyConstraint("experience_id", name=op.f("pk_matching_tasks")),
    )
    op.create_index(
        op.f("ix_matching_tasks_is_daily_batch_count_invitation_count"),
        "matching_tasks",
        ["is_daily", "batch_count", "invitation_count"],
        unique=False,
    )
    op.create_table(
        "outgoing_emails",
        sa.Column("id", sa.BigInteger(), nullable=False),
        sa.Column("user_id", sa.BigInteger(), nullable=True),
        sa.Column("attendee_request_id", sa.BigInteger(), nullable=True),
        sa.Column("recipient", sa.String(length=254), nullable=False),
        sa.Column(
            "language",
            sa.Enum("en", "ro", name="language", native_enum=False, length=40),
            nullable=False,
        ),
        sa.Column("content", sa.JSON(), nullable=False),
        sa.Column("is_bulk", sa.Boolean(), nullable=False),
        sa.Column("attempt_count", sa.Integer(), nullable=False),
        sa.Column("created_at", mysql.DATETIME(fsp=6), nullable=False),
        sa.Column("next_attempt_at", mysql.DATETIME(fsp=6), nullable=False),
        sa.Column("expires_at", mysql.DATETIME(fsp=6), nullable=False),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_outgoing_emails")),
    )
    op.create_index(
        op.f("ix_outgoing_emails_is_bulk_next_attempt_at"),
        "outgoing_emails",
        ["is_bulk", "next_attempt_at"],
        unique=False,
    )
    op.create_index(
        op.f("ix_outgoing_emails_user_id"), "outgoing_emails", ["user_id"], unique=False
    )
    op.create_table(
        "sent_reminders",
        sa.Column(
            "kind",
            sa.Enum(
                "application_approved",
                "application_rejected",
                "profile_change_approved",
                "profile_change_rejected",
                "account_suspended",
                "account_reinstated",
                "password_changed",
                "ticket_answered",
                "invitation_received",
                "request_confirmed",
                "request_promoted",
                "request_declined",
                "request_reopened",
                "request_expired",
                "request_released",
                "experience_rescheduled",
                "experience_relocated",
                "experience_cancelled",
                "excluded_from_experience",
                "schedule_conflict",
                "withdrawal_reminder",
                "start_reminder",
                "deliverable_reminder",
                "deliverable_accepted",
                "deliverable_rejected",
                "deliverable_missed",
                "marked_no_show",
                "appeal_decided",
                "post_hidden",
                "post_restored",
                "post_removed",
                "request_received",
                "request_withdrawn",
                "attendee_notice_received",
                "deliverable_submitted",
                "unanswered_requests_reminder",
                "attendance_reminder",
                "rating_reminder",
                "experience_removed",
                "staff_joined",
                "ownership_received",
                name="notificationkind",
                native_enum=False,
                length=40,
            ),
            nullable=False,
        ),
        sa.Column("subject_id", sa.BigInteger(), nullable=False),
        sa.Column("reference_at", mysql.DATETIME(fsp=6), nullable=False),
        sa.Column("sent_at", mysql.DATETIME(fsp=6), nullable=False),
        sa.PrimaryKeyConstraint(
            "kind", "subject_id", "reference_at", name=op.f("pk_sent_reminders")
        ),
    )
    op.create_index(op.f("ix_sent_reminders_sent_at"), "sent_reminders", ["sent_at"], unique=False)
    op.create_table(
        "users",
        sa.Column("id", sa.BigInteger(), nullable=False),
        sa.Column("email", sa.String(length=254, collation="utf8mb4_bin"), nullable=True),
        sa.Column("email_confirmed_at", mysql.DATETIME(fsp=6), nullable=True),
        sa.Column("password_hash", sa.String(length=255), nullable=True),
        sa.Column(
            "role",
            sa.Enum(
                "creator", "partner", "moderator", name="userrole", native_enum=False, length=40
            ),
            nullable=False,
        ),
        sa.Column(
            "status",
            sa.Enum(
                "pending",
                "verified",
                "rejected",
                "suspended",
                "deleted",
                name="userstatus",
                native_enum=False,
                length=40,
            ),
            nullable=False,
        ),
        sa.Column("status_reason", sa.String(length=500), nullable=True),
        sa.Column(
            "language",
            sa.Enum("en", "ro", name="language", native_enum=False, length=40),
            nullable=False,
        ),
        sa.Column("notify_invites", sa.Boolean(), nullable=False),
        sa.Column("notify_confirmations", sa.Boolean(), nullable=False),
        sa.Column("notify_reminders", sa.Boolean(), nullable=False),
        sa.Column("notify_community", sa.Boolean(), nullable=False),
        sa.Column("push_token", sa.String(length=512), nullable=True),
        sa.Column("created_at", mysql.DATETIME(fsp=6), nullable=False),
        sa.Column("deleted_at", mysql.DATETIME(fsp=6), nullable=True),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_users")),
        sa.UniqueConstraint("email", name=op.f("uq_users_email")),
    )
    op.create_index(op.f("ix_users_deleted_at"), "users", ["deleted_at"], unique=False)
    op.create_index(op.f("ix_users_role"), "users", ["role"], unique=False)
    op.create_table(
        "auth_sessions",
        sa.Column("id", sa.BigInteger(), nullable=False),
        sa.Column("user_id", sa.BigInteger(), nullable=False),
        sa.Column("expires_at", mysql.DATETIME(fsp=6), nullable=False),
        sa.ForeignKeyConstraint(["user_id"], ["users.id"], name=op.f("fk_auth_sessions_user_id")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_auth_sessions")),
    )
    op.create_index(
        op.f("ix_auth_sessions_expires_at"), "auth_sessions", ["expires_at"], unique=False
    )
    op.create_table(
        "creator_cities",
        sa.Column("creator_id", sa.BigInteger(), nullable=False),
        sa.Column("city_slug", sa.String(length=40), nullable=False),
        sa.ForeignKeyConstraint(
            ["city_slug"], ["cities.slug"], name=op.f("fk_creator_cities_city_slug")
        ),
        sa.ForeignKeyConstraint(
            ["creator_id"], ["users.id"], name=op.f("fk_creator_cities_creator_id")
        ),
        sa.PrimaryKeyConstraint("creator_id", "city_slug", name=op.f("pk_creator_cities")),
    )
    op.create_table(
        "daily_matching_runs",
        sa.Column("city_slug", sa.String(length=40), nullable=False),
        sa.Column("local_date", sa.Date(), nullable=False),
        sa.Column("next_creator_id", sa.BigInteger(), nullable=True),
        sa.ForeignKeyConstraint(
            ["city_slug"], ["cities.slug"], name=op.f("fk_daily_matching_runs_city_slug")
        ),
        sa.PrimaryKeyConstraint("city_slug", name=op.f("pk_daily_matching_runs")),
    )
    op.create_table(
        "email_codes",
        sa.Column("user_id", sa.BigInteger(), nullable=False),
        sa.Column(
            "purpose",
            sa.Enum(
                "email_confirmation",
                "password_reset",
                name="emailcodepurpose",
                native_enum=False,
                length=40,
            ),
            nullable=False,
        ),
        sa.Column("code_hash", sa.String(length=64), nullable=True),
        sa.Column("sent_at", mysql.DATETIME(fsp=6), nullable=False),
        sa.Column("wrong_guess_count", sa.Integer(), nullable=False),
        sa.Column("first_wrong_guess_at", mysql.DATETIME(fsp=6), nullable=True),
        sa.ForeignKeyConstraint(["user_id"], ["users.id"], name=op.f("fk_email_codes_user_id")),
        sa.PrimaryKeyConstraint("user_id", "purpose", name=op.f("pk_email_codes")),
    )
    op.create_table(
        "invitation_quotas",
        sa.Column("creator_id", sa.BigInteger(), nullable=False),
        sa.Column("sent_count", sa.SmallInteger(), nullable=False),
        sa.Column("resets_at", mysql.DATETIME(fsp=6), nullable=False),
        sa.CheckConstraint("sent_count <= 5", name=op.f("ck_invitation_quotas_sent_count")),
        sa.ForeignKeyConstraint(
            ["creator_id"], ["users.id"], name=op.f("fk_invitation_quotas_creator_id")
        ),
        sa.PrimaryKeyConstraint("creator_id", name=op.f("pk_invitation_quotas")),
    )
    op.create_table(
        "member_blocks",
        sa.Column("blocker_id", sa.BigInteger(), nullable=False),
        sa.Column("blocked_id", sa.BigInteger(), nullable=False),
        sa.Column("created_at", mysql.DATETIME(fsp=6), nullable=False),
        sa.CheckConstraint(
            "blocker_id <> blocked_id", name=op.f("ck_member_blocks_distinct_members")
        ),
        sa.ForeignKeyConstraint(
            ["blocked_id"], ["users.id"], name=op.f("fk_member_blocks_blocked_id")
        ),
        sa.ForeignKeyConstraint(
            ["blocker_id"], ["users.id"], name=op.f("fk_member_blocks_blocker_id")
        ),
        sa.PrimaryKeyConstraint("blocker_id", "blocked_id", name=op.f("pk_member_blocks")),
    )
    op.create_table(
        "moderator_actions",
        sa.Column("id", sa.BigInteger(), nullable=False),
        sa.Column("moderator_id", sa.BigInteger(), nullable=False),
        sa.Column(
            "kind",
            sa.Enum(
                "approve_application",
                "reject_application",
                "approve_profile_change",
                "reject_profile_change",
                "suspend_user",
                "reinstate_user",
                "restore_post",
                "remove_post",
                "restore_experience",
                "remove_experience",
                "answer_ticket",
                "close_ticket",
                "invite_creator",
                "exclude_creator",
                "run_matching",
                "uphold_rating",
                "correct_rating",
                "remove_rating",
                name="moderatoractionkind",
                native_enum=False,
                length=40,
            ),
            nullable=False,
        ),
        sa.Column("affected_user_id", sa.BigInteger(), nullable=True),
        sa.Column("experience_id", sa.BigInteger(), nullable=True),
        sa.Column("reason", sa.String(length=500), nullable=True),
        sa.Column("created_at", mysql.DATETIME(fsp=6), nullable=False),
        sa.ForeignKeyConstraint(
            ["affected_user_id"], ["users.id"], name=op.f("fk_moderator_actions_affected_user_id")
        ),
        sa.ForeignKeyConstraint(
            ["moderator_id"], ["users.id"], name=op.f("fk_moderator_actions_moderator_id")
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_moderator_actions")),
    )
    op.create_table(
        "notifications",
        sa.Column("id", sa.BigInteger(), nullable=False),
        sa.Column("user_id", sa.BigInteger(), nullable=False),
        sa.Column(
            "kind",
            sa.Enum(
                "application_approved",
                "application_rejected",
                "profile_change_approved",
                "profile_change_rejected",
                "account_suspended",
                "account_reinstated",
                "password_changed",
                "ticket_answered",
                "invitation_received",
                "request_confirmed",
                "request_promoted",
                "request_declined",
                "request_reopened",
                "request_expired",
                "request_released",
                "experience_rescheduled",
                "experience_relocated",
                "experience_cancelled",
                "excluded_from_experience",
                "schedule_conflict",
                "withdrawal_reminder",
                "start_reminder",
                "deliverable_reminder",
                "deliverable_accepted",
                "deliverable_rejected",
                "deliverable_missed",
                "marked_no_show",
                "appeal_decided",
                "post_hidden",
                "post_restored",
                "post_removed",
                "request_received",
                "request_withdrawn",
                "attendee_notice_received",
                "deliverable_submitted",
                "unanswered_requests_reminder",
                "attendance_reminder",
                "rating_reminder",
                "experience_removed",
                "staff_joined",
                "ownership_received",
                name="notificationkind",
                native_enum=False,
                length=40,
            ),
            nullable=False,
        ),
        sa.Column("experience_id", sa.BigInteger(), nullable=True),
        sa.Column("request_id", sa.BigInteger(), nullable=True),
        sa.Column("ticket_id", sa.BigInteger(), nullable=True),
        sa.Column("params", sa.JSON(none_as_null=True), nullable=True),
        sa.Column("created_at", mysql.DATETIME(fsp=6), nullable=False),
        sa.Column("read_at", mysql.DATETIME(fsp=6), nullable=True),
        sa.Column("email_due_at", mysql.DATETIME(fsp=6), nullable=True),
        sa.ForeignKeyConstraint(["user_id"], ["users.id"], name=op.f("fk_notifications_user_id")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_notifications")),
    )
    op.create_index(
        op.f("ix_notifications_kind_email_due_at"),
        "notifications",
        ["kind", "email_due_at"],
        unique=False,
    )
    op.create_index(
        op.f("ix_notifications_user_id_id"), "notifications", ["user_id", "id"], unique=False
    )
    op.create_index(
        op.f("ix_notifications_user_id_read_at"),
        "notifications",
        ["user_id", "read_at"],
        unique=False,
    )
    op.create_table(
        "tickets",
        sa.Column("id", sa.BigInteger(), nullable=False),
        sa.Column("user_id", sa.BigInteger(), nullable=False),
        sa.Column("idempotency_key", sa.String(length=36), nullable=False),
        sa.Column(
            "state",
            sa.Enum("open", "answered", "closed", name="ticketstate", native_enum=False, length=40),
            nullable=False,
        ),
        sa.Column("subject", sa.String(length=120), nullable=False),
        sa.Column("body", sa.String(length=2000), nullable=False),
        sa.Column("answer", sa.String(length=2000), nullable=True),
        sa.Column("answered_at", mysql.DATETIME(fsp=6), nullable=True),
        sa.Column("created_at", mysql.DATETIME(fsp=6), nullable=False),
        sa.ForeignKeyConstraint(["user_id"], ["users.id"], name=op.f("fk_tickets_user_id")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_tickets")),
        sa.UniqueConstraint(
            "user_id", "idempotency_key", name=op.f("uq_tickets_user_id_idempotency_key")
        ),
    )
    op.create_index(op.f("ix_tickets_state"), "tickets", ["state"], unique=False)
    op.create_table(
        "uploads",
        sa.Column(
            "name", mysql.VARCHAR(charset="ascii", collation="ascii_bin", length=40), nullable=False
        ),
        sa.Column("owner_id", sa.BigInteger(), nullable=False),
        sa.Column("content_hash", sa.String(length=64), nullable=False),
        sa.Column("reference_check_at", mysql.DATETIME(fsp=6), nullable=False),
        sa.ForeignKeyConstraint(["owner_id"], ["users.id"], name=op.f("fk_uploads_owner_id")),
        sa.PrimaryKeyConstraint("name", name=op.f("pk_uploads")),
        sa.UniqueConstraint(
            "owner_id", "content_hash", name=op.f("uq_uploads_owner_id_content_hash")
        ),
    )
    op.create_index(
        op.f("ix_uploads_reference_check_at"), "uploads", ["reference_check_at"], unique=False
    )
    op.create_table(
        "community_posts",
        sa.Column("id", sa.BigInteger(), nullable=False),
        sa.Column("author_id", sa.BigInteger(), nullable=True),
        sa.Column("idempotency_key", sa.String(length=36), nullable=False),
        sa.Column(
            "state",
            sa.Enum("visible", "hidden", "deleted", name="poststate", native_enum=False, length=40),
            nullable=False,
        ),
        sa.Column("text", sa.String(length=1000), nullable=False),
        sa.Column(
            "photo_name",
            mysql.VARCHAR(charset="ascii", collation="ascii_bin", length=40),
            nullable=True,
        ),
        sa.Column("report_count", sa.Integer(), nullable=False),
        sa.Column("created_at", mysql.DATETIME(fsp=6), nullable=False),
        sa.ForeignKeyConstraint(
            ["author_id"], ["users.id"], name=op.f("fk_community_posts_author_id")
        ),
        sa.ForeignKeyConstraint(
            ["photo_name"], ["uploads.name"], name=op.f("fk_community_posts_photo_name")
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_community_posts")),
        sa.UniqueConstraint(
            "author_id",
            "idempotency_key",
            name=op.f("uq_community_posts_author_id_idempotency_key"),
        ),
    )
    op.create_index(
        op.f("ix_community_posts_report_count"), "community_posts", ["report_count"], unique=False
    )
    op.create_index(
        op.f("ix_community_posts_state_id"), "community_posts", ["state", "id"], unique=False
    )
    op.create_table(
        "creator_profiles",
        sa.Column("user_id", sa.BigInteger(), nullable=False),
        sa.Column("display_name", sa.String(length=40), nullable=False),
        sa.Column("home_city_slug", sa.String(length=40), nullable=False),
        sa.Column(
            "social_platform",
            sa.Enum("instagram", "tiktok", name="socialplatform", native_enum=False, length=40),
            nullable=False,
        ),
        sa.Column("social_handle", sa.String(length=30), nullable=False),
        sa.Column("follower_count", sa.Integer(), nullable=False),
        sa.Column(
            "first_photo_name",
            mysql.VARCHAR(charset="ascii", collation="ascii_bin", length=40),
            nullable=True,
        ),
        sa.Column(
            "second_photo_name",
            mysql.VARCHAR(charset="ascii", collation="ascii_bin", length=40),
            nullable=True,
        ),
        sa.Column(
            "third_photo_name",
            mysql.VARCHAR(charset="ascii", collation="ascii_bin", length=40),
            nullable=True,
        ),
        sa.Column("submitted_at", mysql.DATETIME(fsp=6), nullable=False),
        sa.Column(
            "interests",
            mysql.SET("dining", "spa", "nightlife", "fashion", "wellness", "events"),
            nullable=False,
        ),
        sa.Column("weekday_mask", sa.SmallInteger(), nullable=False),
        sa.Column("available_from_minute", sa.SmallInteger(), nullable=False),
        sa.Column("available_to_minute", sa.SmallInteger(), nullable=False),
        sa.Column("score", sa.Numeric(precision=2, scale=1), nullable=True),
        sa.Column("punctuality", sa.Numeric(precision=2, scale=1), nullable=True),
        sa.Column("presence", sa.Numeric(precision=2, scale=1), nullable=True),
        sa.Column("content", sa.Numeric(precision=2, scale=1), nullable=True),
        sa.Column("rated_count", sa.Integer(), nullable=False),
        sa.Column("delivered_count", sa.Integer(), nullable=False),
        sa.Column("settled_deliverable_count", sa.Integer(), nullable=False),
        sa.Column(
            "ranking_score",
            sa.Numeric(precision=2, scale=1),
            sa.Computed("coalesce(score, 4.0)", persisted=True),
            nullable=False,
        ),
        sa.ForeignKeyConstraint(
            ["first_photo_name"],
            ["uploads.name"],
            name=op.f("fk_creator_profiles_first_photo_name"),
        ),
        sa.ForeignKeyConstraint(
            ["home_city_slug"], ["cities.slug"], name=op.f("fk_creator_profiles_home_city_slug")
        ),
        sa.ForeignKeyConstraint(
            ["second_photo_name"],
            ["uploads.name"],
            name=op.f("fk_creator_profiles_second_photo_name"),
        ),
        sa.ForeignKeyConstraint(
            ["third_photo_name"],
            ["uploads.name"],
            name=op.f("fk_creator_profiles_third_photo_name"),
        ),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name=op.f("fk_creator_profiles_user_id")
        ),
        sa.PrimaryKeyConstraint("user_id", name=op.f("pk_creator_profiles")),
    )
    op.create_index(
        op.f("ix_creator_profiles_display_name"), "creator_profiles", ["display_name"], unique=False
    )
    op.create_index(
        "ix_creator_profiles_matching",
        "creator_profiles",
        [
            "ranking_score",
            "user_id",
            "interests",
            "weekday_mask",
            "available_from_minute",
            "available_to_minute",
            "home_city_slug",
        ],
        unique=False,
    )
    op.create_index(
        op.f("ix_creator_profiles_social_platform_social_handle"),
        "creator_profiles",
        ["social_platform", "social_handle"],
        unique=False,
    )
    op.create_table(
        "partners",
        sa.Column("id", sa.BigInteger(), nullable=False),
        sa.Column("name", sa.String(length=80), nullable=False),
        sa.Column(
            "type",
            sa.Enum("venue", "brand", name="partnertype", native_enum=False, length=40),
            nullable=False,
        ),
        sa.Column("city_slug", sa.String(length=40), nullable=False),
        sa.Column("address_text", sa.String(length=200), nullable=False),
        sa.Column(
            "cover_name",
            mysql.VARCHAR(charset="ascii", collation="ascii_bin", length=40),
            nullable=True,
        ),
        sa.Column(
            "status",
            sa.Enum(
                "pending",
                "verified",
                "rejected",
                name="partnerstatus",
                native_enum=False,
                length=40,
            ),
            nullable=False,
        ),
        sa.Column("submitted_at", mysql.DATETIME(fsp=6), nullable=False),
        sa.Column("contact_role", sa.String(length=80), nullable=False),
        sa.Column("website", sa.String(length=2000), nullable=True),
        sa.Column("company_number", sa.String(length=40), nullable=True),
        sa.ForeignKeyConstraint(["city_slug"], ["cities.slug"], name=op.f("fk_partners_city_slug")),
        sa.ForeignKeyConstraint(
            ["cover_name"], ["uploads.name"], name=op.f("fk_partners_cover_name")
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_partners")),
    )
    op.create_index(op.f("ix_partners_name"), "partners", ["name"], unique=False)
    op.create_table(
        "experiences",
        sa.Column("id", sa.BigInteger(), nullable=False),
        sa.Column("partner_id", sa.BigInteger(), nullable=False),
        sa.Column("idempotency_key", sa.String(length=36), nullable=False),
        sa.Column(
            "state",
            sa.Enum(
                "draft",
                "published",
                "full",
                "closed",
                "completed",
                "cancelled",
                name="experiencestate",
                native_enum=False,
                length=40,
            ),
            nullable=False,
        ),
        sa.Column("title", sa.String(length=80), nullable=False),
        sa.Column(
            "type",
            sa.Enum(
                "dining",
                "spa",
                "nightlife",
                "fashion",
                "wellness",
                "events",
                name="experiencetype",
                native_enum=False,
                length=40,
            ),
            nullable=False,
        ),
        sa.Column("description", sa.String(length=2000), nullable=False),
        sa.Column("city_slug", sa.String(length=40), nullable=False),
        sa.Column("address_text", sa.String(length=200), nullable=True),
        sa.Column(
            "cover_name",
            mysql.VARCHAR(charset="ascii", collation="ascii_bin", length=40),
            nullable=True,
        ),
        sa.Column("start_at", mysql.DATETIME(fsp=6), nullable=False),
        sa.Column("end_at", mysql.DATETIME(fsp=6), nullable=False),
        sa.Column("local_start_date", sa.Date(), nullable=False),
        sa.Column("local_start_minute", sa.SmallInteger(), nullable=False),
        sa.Column("capacity", sa.SmallInteger(), nullable=False),
        sa.Column("confirmed_count", sa.SmallInteger(), nullable=False),
        sa.Column("waitlist_count", sa.Integer(), nullable=False),
        sa.Column("included", sa.String(length=500), nullable=False),
        sa.Column("rules", sa.String(length=1000), nullable=False),
        sa.Column("companion_allowed", sa.Boolean(), nullable=False),
        sa.Column("stories_required", sa.SmallInteger(), nullable=False),
        sa.Column("review_required", sa.Boolean(), nullable=False),
        sa.Column("hashtags", sa.JSON(), nullable=False),
        sa.Column("arrival_window_min", sa.SmallInteger(), nullable=False),
        sa.Column("created_at", mysql.DATETIME(fsp=6), nullable=False),
        sa.Column("published_at", mysql.DATETIME(fsp=6), nullable=True),
        sa.Column("rescheduled_at", mysql.DATETIME(fsp=6), nullable=True),
        sa.Column("matching_due_at", mysql.DATETIME(fsp=6), nullable=True),
        sa.Column("deliverables_settled_at", mysql.DATETIME(fsp=6), nullable=True),
        sa.CheckConstraint(
            "confirmed_count BETWEEN 0 AND capacity", name=op.f("ck_experiences_confirmed_count")
        ),
        sa.CheckConstraint("end_at > start_at", name=op.f("ck_experiences_end_after_start")),
        sa.ForeignKeyConstraint(
            ["city_slug"], ["cities.slug"], name=op.f("fk_experiences_city_slug")
        ),
        sa.ForeignKeyConstraint(
            ["cover_name"], ["uploads.name"], name=op.f("fk_experiences_cover_name")
        ),
        sa.ForeignKeyConstraint(
            ["partner_id"], ["partners.id"], name=op.f("fk_experiences_partner_id")
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_experiences")),
        sa.UniqueConstraint(
            "partner_id", "idempotency_key", name=op.f("uq_experiences_partner_id_idempotency_key")
        ),
    )
    op.create_index(
        op.f("ix_experiences_city_slug_start_at"),
        "experiences",
        ["city_slug", "start_at"],
        unique=False,
    )
    op.create_index(
        op.f("ix_experiences_deliverables_settled_at_state_end_at"),
        "experiences",
        ["deliverables_settled_at", "state", "end_at"],
        unique=False,
    )
    op.create_index(
        "ix_experiences_feed",
        "experiences",
        ["start_at", "id", "state", "city_slug", "type", "local_start_date", "local_start_minute"],
        unique=False,
    )
    op.create_index(
        op.f("ix_experiences_matching_due_at"), "experiences", ["matching_due_at"], unique=False
    )
    op.create_index(
        op.f("ix_experiences_partner_id_start_at"),
        "experiences",
        ["partner_id", "start_at"],
        unique=False,
    )
    op.create_index(
        op.f("ix_experiences_state_start_at"), "experiences", ["state", "start_at"], unique=False
    )
    op.create_table(
        "partner_members",
        sa.Column("user_id", sa.BigInteger(), nullable=False),
        sa.Column("partner_id", sa.BigInteger(), nullable=False),
        sa.Column(
            "role",
            sa.Enum(
                "owner", "manager", "door_staff", name="memberrole", native_enum=False, length=40
            ),
            nullable=False,
        ),
        sa.Column("created_at", mysql.DATETIME(fsp=6), nullable=False),
        sa.ForeignKeyConstraint(
            ["partner_id"], ["partners.id"], name=op.f("fk_partner_members_partner_id")
        ),
        sa.ForeignKeyConstraint(["user_id"], ["users.id"], name=op.f("fk_partner_members_user_id")),
        sa.PrimaryKeyConstraint("user_id", name=op.f("pk_partner_members")),
    )
    op.create_table(
        "post_reports",
        sa.Column("post_id", sa.BigInteger(), nullable=False),
        sa.Column(
            "reason",
            sa.Enum(
                "payment_offer",
                "contact_details",
                "misleading",
                "harassment",
                "inappropriate",
                "spam",
                "other",
                name="reportreason",
                native_enum=False,
                length=40,
            ),
            nullable=False,
        ),
        sa.Column("note", sa.String(length=500), nullable=False),
        sa.Column("created_at", mysql.DATETIME(fsp=6), nullable=False),
        sa.Column("resolved_at", mysql.DATETIME(fsp=6), nullable=True),
        sa.Column("reporter_id", sa.BigInteger(), nullable=False),
        sa.ForeignKeyConstraint(
            ["post_id"], ["community_posts.id"], name=op.f("fk_post_reports_post_id")
        ),
        sa.ForeignKeyConstraint(
            ["reporter_id"], ["users.id"], name=op.f("fk_post_reports_reporter_id")
        ),
        sa.PrimaryKeyConstraint("post_id", "reporter_id", name=op.f("pk_post_reports")),
    )
    op.create_index(
        op.f("ix_post_reports_resolved_at"), "post_reports", ["resolved_at"], unique=False
    )
    op.create_table(
        "staff_invitations",
        sa.Column("id", sa.BigInteger(), nullable=False),
        sa.Column("partner_id", sa.BigInteger(), nullable=False),
        sa.Column("idempotency_key", sa.String(length=36), nullable=False),
        sa.Column("email", sa.String(length=254, collation="utf8mb4_bin"), nullable=False),
        sa.Column(
            "role",
            sa.Enum(
                "owner", "manager", "door_staff", name="memberrole", native_enum=False, length=40
            ),
            nullable=False,
        ),
        sa.Column("code_hash", sa.String(length=64), nullable=False),
        sa.Column("expires_at", mysql.DATETIME(fsp=6), nullable=False),
        sa.ForeignKeyConstraint(
            ["partner_id"], ["partners.id"], name=op.f("fk_staff_invitations_partner_id")
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_staff_invitations")),
        sa.UniqueConstraint("code_hash", name=op.f("uq_staff_invitations_code_hash")),
        sa.UniqueConstraint(
            "partner_id", "email", name=op.f("uq_staff_invitations_partner_id_email")
        ),
    )
    op.create_index(
        op.f("ix_staff_invitations_expires_at"), "staff_invitations", ["expires_at"], unique=False
    )
    op.create_table(
        "trust_figures",
        sa.Column("partner_id", sa.BigInteger(), nullable=False),
        sa.Column("hosted_count", sa.Integer(), nullable=True),
        sa.Column("median_answer_minutes", sa.Integer(), nullable=True),
        sa.Column("computed_at", mysql.DATETIME(fsp=6), nullable=False),
        sa.ForeignKeyConstraint(
            ["partner_id"],
            ["partners.id"],
            name=op.f("fk_trust_figures_partner_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("partner_id", name=op.f("pk_trust_figures")),
    )
    op.create_table(
        "verifications",
        sa.Column("id", sa.BigInteger(), nullable=False),
        sa.Column("creator_id", sa.BigInteger(), nullable=True),
        sa.Column("partner_id", sa.BigInteger(), nullable=True),
        sa.Column(
            "kind",
            sa.Enum(
                "application",
                "profile_change",
                name="verificationkind",
                native_enum=False,
                length=40,
            ),
            nullable=False,
        ),
        sa.Column(
            "state",
            sa.Enum(
                "pending",
                "approved",
                "rejected",
                "withdrawn",
                name="verificationstate",
                native_enum=False,
                length=40,
            ),
            nullable=False,
        ),
        sa.Column("revision", sa.Integer(), nullable=False),
        sa.Column("submitted_at", mysql.DATETIME(fsp=6), nullable=False),
        sa.Column("reject_reason", sa.String(length=500), nullable=True),
        sa.Column(
            "social_platform",
            sa.Enum("instagram", "tiktok", name="socialplatform", native_enum=False, length=40),
            nullable=True,
        ),
        sa.Column("social_handle", sa.String(length=30), nullable=True),
        sa.Column("follower_count", sa.Integer(), nullable=True),
        sa.Column("partner_name", sa.String(length=80), nullable=True),
        sa.CheckConstraint(
            "(creator_id IS NULL) != (partner_id IS NULL)",
            name=op.f("ck_verifications_one_subject"),
        ),
        sa.ForeignKeyConstraint(
            ["creator_id"], ["users.id"], name=op.f("fk_verifications_creator_id")
        ),
        sa.ForeignKeyConstraint(
            ["partner_id"],
            ["partners.id"],
            name=op.f("fk_verifications_partner_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_verifications")),
        sa.UniqueConstraint("creator_id", name=op.f("uq_verifications_creator_id")),
        sa.UniqueConstraint("partner_id", name=op.f("uq_verifications_partner_id")),
    )
    op.create_index(
        op.f("ix_verifications_state_kind_submitted_at"),
        "verifications",
        ["state", "kind", "submitted_at"],
        unique=False,
    )
    op.create_table(
        "access_requests",
        sa.Column("id", sa.BigInteger(), nullable=False),
        sa.Column("experience_id", sa.BigInteger(), nullable=False),
        sa.Column("creator_id", sa.BigInteger(), nullable=False),
        sa.Column(
            "state",
            sa.Enum(
                "requested",
                "waitlisted",
                "confirmed",
                "declined",
                "withdrawn",
                "attended",
                "no_show",
                name="accessrequeststate",
                native_enum=False,
                length=40,
            ),
            nullable=False,
        ),
        sa.Column("waitlist_position", sa.Integer(), nullable=True),
        sa.Column(
            "decline_cause",
            sa.Enum(
                "partner",
                "released",
                "expired",
                "excluded",
                name="declinecause",
                native_enum=False,
                length=40,
            ),
            nullable=True,
        ),
        sa.Column("created_at", mysql.DATETIME(fsp=6), nullable=False),
        sa.Column("answered_at", mysql.DATETIME(fsp=6), nullable=True),
        sa.Column("confirmed_at", mysql.DATETIME(fsp=6), nullable=True),
        sa.Column("check_in_at", mysql.DATETIME(fsp=6), nullable=True),
        sa.Column(
            "attendance",
            sa.Enum("on_time", "late", "no_show", name="attendance", native_enum=False, length=40),
            nullable=True,
        ),
        sa.Column("attendance_marked_at", mysql.DATETIME(fsp=6), nullable=True),
        sa.Column(
            "notice",
            sa.Enum(
                "attending",
                "running_late",
                "cannot_attend",
                name="attendeenotice",
                native_enum=False,
                length=40,
            ),
            nullable=True,
        ),
        sa.CheckConstraint(
            "(state = 'waitlisted') = (waitlist_position IS NOT NULL)",
            name=op.f("ck_access_requests_waitlist_position"),
        ),
        sa.ForeignKeyConstraint(
            ["creator_id"], ["users.id"], name=op.f("fk_access_requests_creator_id")
        ),
        sa.ForeignKeyConstraint(
            ["experience_id"], ["experiences.id"], name=op.f("fk_access_requests_experience_id")
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_access_requests")),
        sa.UniqueConstraint(
            "creator_id", "experience_id", name=op.f("uq_access_requests_creator_id_experience_id")
        ),
    )
    op.create_index(
        op.f("ix_access_requests_experience_id_state_waitlist_position"),
        "access_requests",
        ["experience_id", "state", "waitlist_position"],
        unique=False,
    )
    op.create_table(
        "experience_reports",
        sa.Column("experience_id", sa.BigInteger(), nullable=False),
        sa.Column(
            "reason",
            sa.Enum(
                "payment_offer",
                "contact_details",
                "misleading",
                "harassment",
                "inappropriate",
                "spam",
                "other",
                name="reportreason",
                native_enum=False,
                length=40,
            ),
            nullable=False,
        ),
        sa.Column("note", sa.String(length=500), nullable=False),
        sa.Column("created_at", mysql.DATETIME(fsp=6), nullable=False),
        sa.Column("resolved_at", mysql.DATETIME(fsp=6), nullable=True),
        sa.Column("reporter_id", sa.BigInteger(), nullable=False),
        sa.ForeignKeyConstraint(
            ["experience_id"], ["experiences.id"], name=op.f("fk_experience_reports_experience_id")
        ),
        sa.ForeignKeyConstraint(
            ["reporter_id"], ["users.id"], name=op.f("fk_experience_reports_reporter_id")
        ),
        sa.PrimaryKeyConstraint("experience_id", "reporter_id", name=op.f("pk_experience_reports")),
    )
    op.create_index(
        op.f("ix_experience_reports_resolved_at"),
        "experience_reports",
        ["resolved_at"],
        unique=False,
    )
    op.create_table(
        "invitations",
        sa.Column("id", sa.BigInteger(), nullable=False),
        sa.Column("experience_id", sa.BigInteger(), nullable=False),
        sa.Column("creator_id", sa.BigInteger(), nullable=False),
        sa.Column(
            "state",
            sa.Enum(
                "sent",
                "accepted",
                "dismissed",
                "expired",
                name="invitationstate",
                native_enum=False,
                length=40,
            ),
            nullable=False,
        ),
        sa.Column("sent_at", mysql.DATETIME(fsp=6), nullable=False),
        sa.ForeignKeyConstraint(
            ["creator_id"], ["users.id"], name=op.f("fk_invitations_creator_id")
        ),
        sa.ForeignKeyConstraint(
            ["experience_id"], ["experiences.id"], name=op.f("fk_invitations_experience_id")
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_invitations")),
        sa.UniqueConstraint(
            "experience_id", "creator_id", name=op.f("uq_invitations_experience_id_creator_id")
        ),
    )
    op.create_index(
        op.f("ix_invitations_creator_id_state"),
        "invitations",
        ["creator_id", "state"],
        unique=False,
    )
    op.create_index(
        op.f("ix_invitations_state_experience_id"),
        "invitations",
        ["state", "experience_id"],
        unique=False,
    )
    op.create_table(
        "matching_exclusions",
        sa.Column("experience_id", sa.BigInteger(), nullable=False),
        sa.Column("creator_id", sa.BigInteger(), nullable=False),
        sa.ForeignKeyConstraint(
            ["creator_id"], ["users.id"], name=op.f("fk_matching_exclusions_creator_id")
        ),
        sa.ForeignKeyConstraint(
            ["experience_id"], ["experiences.id"], name=op.f("fk_matching_exclusions_experience_id")
        ),
        sa.PrimaryKeyConstraint("experience_id", "creator_id", name=op.f("pk_matching_exclusions")),
    )
    op.create_table(
        "appeals",
        sa.Column("request_id", sa.BigInteger(), nullable=False),
        sa.Column(
            "state",
            sa.Enum(
                "open",
                "upheld",
                "corrected",
                "removed",
                name="appealstate",
                native_enum=False,
                length=40,
            ),
            nullable=False,
        ),
        sa.Column("message", sa.String(length=1000), nullable=False),
        sa.Column("created_at", mysql.DATETIME(fsp=6), nullable=False),
        sa.Column("decision_reason", sa.String(length=500), nullable=True),
        sa.Column("decided_at", mysql.DATETIME(fsp=6), nullable=True),
        sa.ForeignKeyConstraint(
            ["request_id"], ["access_requests.id"], name=op.f("fk_appeals_request_id")
        ),
        sa.PrimaryKeyConstraint("request_id", name=op.f("pk_appeals")),
    )
    op.create_index(
        op.f("ix_appeals_state_created_at"), "appeals", ["state", "created_at"], unique=False
    )
    op.create_table(
        "deliverables",
        sa.Column("request_id", sa.BigInteger(), nullable=False),
        sa.Column(
            "state",
            sa.Enum(
                "due",
                "submitted",
                "accepted",
                "rejected",
                name="deliverablestate",
                native_enum=False,
                length=40,
            ),
            nullable=False,
        ),
        sa.Column("story_count", sa.SmallInteger(), nullable=False),
        sa.Column("review_url", sa.String(length=2000), nullable=True),
        sa.Column("submitted_at", mysql.DATETIME(fsp=6), nullable=True),
        sa.Column("has_late_resubmission", sa.Boolean(), nullable=False),
        sa.Column("decided_at", mysql.DATETIME(fsp=6), nullable=True),
        sa.Column("content_rating", sa.SmallInteger(), nullable=True),
        sa.Column(
            "reject_reason",
            sa.Enum(
                "missing_story",
                "missing_hashtag",
                "missing_disclosure",
                "unreadable_proof",
                "wrong_venue",
                "missing_review",
                name="rejectreason",
                native_enum=False,
                length=40,
            ),
            nullable=True,
        ),
        sa.Column("reject_note", sa.String(length=500), nullable=True),
        sa.CheckConstraint(
            "content_rating BETWEEN 1 AND 5", name=op.f("ck_deliverables_content_rating")
        ),
        sa.CheckConstraint("story_count BETWEEN 0 AND 4", name=op.f("ck_deliverables_story_count")),
        sa.ForeignKeyConstraint(
            ["request_id"], ["access_requests.id"], name=op.f("fk_deliverables_request_id")
        ),
        sa.PrimaryKeyConstraint("request_id", name=op.f("pk_deliverables")),
    )
    op.create_index(
        op.f("ix_deliverables_state_submitted_at"),
        "deliverables",
        ["state", "submitted_at"],
        unique=False,
    )
    op.create_table(
        "stories",
        sa.Column("id", sa.BigInteger(), nullable=False),
        sa.Column("request_id", sa.BigInteger(), nullable=False),
        sa.Column(
            "upload_name",
            mysql.VARCHAR(charset="ascii", collation="ascii_bin", length=40),
            nullable=True,
        ),
        sa.Column("url", sa.String(length=2000), nullable=True),
        sa.Column("content_key", sa.String(length=64), nullable=False),
        sa.Column("idempotency_key", sa.String(length=36), nullable=True),
        sa.CheckConstraint(
            "(upload_name IS NULL) != (url IS NULL)", name=op.f("ck_stories_upload_or_url")
        ),
        sa.ForeignKeyConstraint(
            ["request_id"], ["deliverables.request_id"], name=op.f("fk_stories_request_id")
        ),
        sa.ForeignKeyConstraint(
            ["upload_name"], ["uploads.name"], name=op.f("fk_stories_upload_name")
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_stories")),
        sa.UniqueConstraint(
            "request_id", "content_key", name=op.f("uq_stories_request_id_content_key")
        ),
    )
