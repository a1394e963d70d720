// Written by `npm run types`.
export type Json =
  | string
  | number
  | boolean
  | null
  | { [key: string]: Json | undefined }
  | Json[]

export type Database = {
  public: {
    Tables: {
      businesses: {
        Row: {
          color_bg: string
          color_fg: string
          created_at: string
          design_edit: number | null
          design_editor: string | null
          enrol_token: string
          id: string
          lat: number | null
          lng: number | null
          logo_url: string | null
          name: string
          owner_id: string | null
          reminder_days: number
          reminder_enabled: boolean
          reminder_text: string
          reward_text: string
          serial_prefix: string
          stamp_goal: number
          stamp_icon: string
          stamp_image_url: string | null
          time_zone: string
          type: Database["public"]["Enums"]["business_type"]
        }
        Insert: {
          color_bg?: string
          color_fg?: string
          created_at?: string
          design_edit?: number | null
          design_editor?: string | null
          enrol_token?: string
          id?: string
          lat?: number | null
          lng?: number | null
          logo_url?: string | null
          name: string
          owner_id?: string | null
          reminder_days?: number
          reminder_enabled?: boolean
          reminder_text?: string
          reward_text?: string
          serial_prefix?: string
          stamp_goal?: number
          stamp_icon?: string
          stamp_image_url?: string | null
          time_zone?: string
          type: Database["public"]["Enums"]["business_type"]
        }
        Update: {
          color_bg?: string
          color_fg?: string
          created_at?: string
          design_edit?: number | null
          design_editor?: string | null
          enrol_token?: string
          id?: string
          lat?: number | null
          lng?: number | null
          logo_url?: string | null
          name?: string
          owner_id?: string | null
          reminder_days?: number
          reminder_enabled?: boolean
          reminder_text?: string
          reward_text?: string
          serial_prefix?: string
          stamp_goal?: number
          stamp_icon?: string
          stamp_image_url?: string | null
          time_zone?: string
          type?: Database["public"]["Enums"]["business_type"]
        }
        Relationships: []
      }
      cards: {
        Row: {
          business_id: string
          code: string
          created_at: string
          deleted: boolean
          display_name: string | null
          id: string
          last_stamp_at: string | null
          last_visit_at: string | null
          platform: Database["public"]["Enums"]["card_platform"]
          reminder_sent_at: string | null
          replaced_by: string | null
          revision: number
          rewards_open: number
          search_name: string | null
          serial: string
          stamps: number
          undoable_client_id: string | null
        }
        Insert: {
          business_id: string
          code?: string
          created_at?: string
          deleted?: boolean
          display_name?: string | null
          id?: string
          last_stamp_at?: string | null
          last_visit_at?: string | null
          platform: Database["public"]["Enums"]["card_platform"]
          reminder_sent_at?: string | null
          replaced_by?: string | null
          revision?: number
          rewards_open?: number
          search_name?: string | null
          serial: string
          stamps?: number
          undoable_client_id?: string | null
        }
        Update: {
          business_id?: string
          code?: string
          created_at?: string
          deleted?: boolean
          display_name?: string | null
          id?: string
          last_stamp_at?: string | null
          last_visit_at?: string | null
          platform?: Database["public"]["Enums"]["card_platform"]
          reminder_sent_at?: string | null
          replaced_by?: string | null
          revision?: number
          rewards_open?: number
          search_name?: string | null
          serial?: string
          stamps?: number
          undoable_client_id?: string | null
        }
        Relationships: [
          {
            foreignKeyName: "cards_business_id_fkey"
            columns: ["business_id"]
            referencedRelation: "businesses"
            referencedColumns: ["id"]
          },
        ]
      }
      device_registrations: {
        Row: {
          card_id: string | null
          device_library_id: string
          id: string
          push_token: string | null
          registered_at: string
          serial: string | null
        }
        Insert: {
          card_id?: string | null
          device_library_id: string
          id?: string
          push_token?: string | null
          registered_at?: string
          serial?: string | null
        }
        Update: {
          card_id?: string | null
          device_library_id?: string
          id?: string
          push_token?: string | null
          registered_at?: string
          serial?: string | null
        }
        Relationships: [
          {
            foreignKeyName: "device_registrations_card_id_fkey"
            columns: ["card_id"]
            referencedRelation: "cards"
            referencedColumns: ["id"]
          },
        ]
      }
      members: {
        Row: {
          app_version: string | null
          business_id: string
          created_at: string
          device_name: string
          id: string
          last_contact_at: string | null
          revoked: boolean
          role: Database["public"]["Enums"]["member_role"]
          user_id: string | null
        }
        Insert: {
          app_version?: string | null
          business_id: string
          created_at?: string
          device_name: string
          id?: string
          last_contact_at?: string | null
          revoked?: boolean
          role: Database["public"]["Enums"]["member_role"]
          user_id?: string | null
        }
        Update: {
          app_version?: string | null
          business_id?: string
          created_at?: string
          device_name?: string
          id?: string
          last_contact_at?: string | null
          revoked?: boolean
          role?: Database["public"]["Enums"]["member_role"]
          user_id?: string | null
        }
        Relationships: [
          {
            foreignKeyName: "members_business_id_fkey"
            columns: ["business_id"]
            referencedRelation: "businesses"
            referencedColumns: ["id"]
          },
        ]
      }
      messages: {
        Row: {
          business_id: string
          card_id: string | null
          client_id: string | null
          closed_as: Database["public"]["Enums"]["offer_end"] | null
          created_at: string
          given_up: number
          id: string
          kind: Database["public"]["Enums"]["message_kind"]
          not_in_wallet: number
          quiet: boolean
          sent_at: string | null
          status: Database["public"]["Enums"]["message_status"]
          text: string | null
          told: number | null
          trying: number
        }
        Insert: {
          business_id: string
          card_id?: string | null
          client_id?: string | null
          closed_as?: Database["public"]["Enums"]["offer_end"] | null
          created_at?: string
          given_up?: number
          id?: string
          kind: Database["public"]["Enums"]["message_kind"]
          not_in_wallet?: number
          quiet?: boolean
          sent_at?: string | null
          status?: Database["public"]["Enums"]["message_status"]
          text?: string | null
          told?: number | null
          trying?: number
        }
        Update: {
          business_id?: string
          card_id?: string | null
          client_id?: string | null
          closed_as?: Database["public"]["Enums"]["offer_end"] | null
          created_at?: string
          given_up?: number
          id?: string
          kind?: Database["public"]["Enums"]["message_kind"]
          not_in_wallet?: number
          quiet?: boolean
          sent_at?: string | null
          status?: Database["public"]["Enums"]["message_status"]
          text?: string | null
          told?: number | null
          trying?: number
        }
        Relationships: [
          {
            foreignKeyName: "messages_business_id_fkey"
            columns: ["business_id"]
            referencedRelation: "businesses"
            referencedColumns: ["id"]
          },
          {
            foreignKeyName: "messages_card_id_fkey"
            columns: ["card_id"]
            referencedRelation: "cards"
            referencedColumns: ["id"]
          },
        ]
      }
      stamp_events: {
        Row: {
          arrived_at: string
          at: string
          business_id: string
          card_id: string
          client_id: string
          delta: number
          id: string
          kind: Database["public"]["Enums"]["event_kind"]
          last_stamp_before: string | null
          last_visit_before: string | null
          member_id: string
          offer_id: string | null
          other_card_id: string | null
          reason: string | null
          revision: number | null
          rewards_before: number | null
          rewards_delta: number
          rewards_given: number | null
          stamps_before: number | null
          typed: boolean
          undoes: string | null
        }
        Insert: {
          arrived_at?: string
          at?: string
          business_id: string
          card_id: string
          client_id: string
          delta: number
          id?: string
          kind: Database["public"]["Enums"]["event_kind"]
          last_stamp_before?: string | null
          last_visit_before?: string | null
          member_id: string
          offer_id?: string | null
          other_card_id?: string | null
          reason?: string | null
          revision?: number | null
          rewards_before?: number | null
          rewards_delta?: number
          rewards_given?: number | null
          stamps_before?: number | null
          typed?: boolean
          undoes?: string | null
        }
        Update: {
          arrived_at?: string
          at?: string
          business_id?: string
          card_id?: string
          client_id?: string
          delta?: number
          id?: string
          kind?: Database["public"]["Enums"]["event_kind"]
          last_stamp_before?: string | null
          last_visit_before?: string | null
          member_id?: string
          offer_id?: string | null
          other_card_id?: string | null
          reason?: string | null
          revision?: number | null
          rewards_before?: number | null
          rewards_delta?: number
          rewards_given?: number | null
          stamps_before?: number | null
          typed?: boolean
          undoes?: string | null
        }
        Relationships: [
          {
            foreignKeyName: "stamp_events_card_id_fkey"
            columns: ["card_id"]
            referencedRelation: "cards"
            referencedColumns: ["id"]
          },
          {
            foreignKeyName: "stamp_events_member_id_fkey"
            columns: ["business_id", "member_id"]
            referencedRelation: "members"
            referencedColumns: ["business_id", "id"]
          },
        ]
      }
      subscriptions: {
        Row: {
          business_id: string
          grace_ends_at: string | null
          period_ends_at: string | null
          plan: Database["public"]["Enums"]["subscription_plan"] | null
          renews_as: Database["public"]["Enums"]["subscription_plan"] | null
          status: Database["public"]["Enums"]["subscription_status"]
          store: string | null
          trial_ends_at: string
        }
        Insert: {
          business_id: string
          grace_ends_at?: string | null
          period_ends_at?: string | null
          plan?: Database["public"]["Enums"]["subscription_plan"] | null
          renews_as?: Database["public"]["Enums"]["subscription_plan"] | null
          status?: Database["public"]["Enums"]["subscription_status"]
          store?: string | null
          trial_ends_at?: string
        }
        Update: {
          business_id?: string
          grace_ends_at?: string | null
          period_ends_at?: string | null
          plan?: Database["public"]["Enums"]["subscription_plan"] | null
          renews_as?: Database["public"]["Enums"]["subscription_plan"] | null
          status?: Database["public"]["Enums"]["subscription_status"]
          store?: string | null
          trial_ends_at?: string
        }
        Relationships: [
          {
            foreignKeyName: "subscriptions_business_id_fkey"
            columns: ["business_id"]
            referencedRelation: "businesses"
            referencedColumns: ["id"]
          },
        ]
      }
    }
    Views: {
      [_ in never]: never
    }
    Functions: {
      activity_tills: { Args: never; Returns: Json }
      adjust_card: {
        Args: {
          card_id: string
          client_id: string
          reason: string
          rewards: number
          stamps: number
        }
        Returns: undefined
      }
      admit_picture: { Args: { business: string; path: string }; Returns: Json }
      advance_sweep: {
        Args: { for_wallet: Database["public"]["Enums"]["card_platform"] }
        Returns: boolean
      }
      can_give_up_shop: { Args: never; Returns: boolean }
      cancel_invite: { Args: { code: string }; Returns: undefined }
      card_history: {
        Args: { before_at?: string; before_id?: string; card_id: string }
        Returns: Json
      }
      card_pass: { Args: { card_id: string }; Returns: Json }
      changed_passes: { Args: { device: string; tag?: string }; Returns: Json }
      check_passes: { Args: { card_code?: string }; Returns: Json }
      claim_due_purchases: { Args: never; Returns: Json }
      claim_pass_jobs: {
        Args: {
          bulk: boolean
          for_wallet: Database["public"]["Enums"]["card_platform"]
          retry_before?: string
          size: number
        }
        Returns: Json
      }
      clear_closed_shop: { Args: never; Returns: boolean }
      create_business: {
        Args: {
          name: string
          stamp_goal?: number
          time_zone?: string
          type: Database["public"]["Enums"]["business_type"]
        }
        Returns: Json
      }
      create_invite: { Args: never; Returns: Json }
      customer: { Args: { card_id: string }; Returns: Json }
      customer_counts: { Args: never; Returns: Json }
      delete_account: { Args: never; Returns: undefined }
      design_reach: { Args: { goal: number }; Returns: Json }
      end_purchase: {
        Args: {
          business: string
          key: string
          store: Database["public"]["Enums"]["card_platform"]
        }
        Returns: undefined
      }
      enrol_card: {
        Args: {
          business: string
          source?: string
          visitor_key: string
          wallet: Database["public"]["Enums"]["card_platform"]
        }
        Returns: Json
      }
      enrol_page: {
        Args: {
          token: string
          visitor_key: string
          wallet?: Database["public"]["Enums"]["card_platform"]
        }
        Returns: Json
      }
      finish_pass_jobs: {
        Args: { business: string; outcomes: Json }
        Returns: undefined
      }
      followed_purchases: { Args: { business: string }; Returns: Json }
      give_up_shop: { Args: never; Returns: undefined }
      join_business: {
        Args: { code: string; device_name: string }
        Returns: Json
      }
      list_customers: {
        Args: {
          before_at?: string
          before_id?: string
          code_start?: string
          search?: string
        }
        Returns: Json
      }
      list_invites: { Args: never; Returns: Json }
      list_messages: {
        Args: { before_at?: string; before_id?: string }
        Returns: Json
      }
      list_staff: { Args: never; Returns: Json }
      mark_doubles_seen: { Args: { arrived_at: string }; Returns: undefined }
      messaging: { Args: never; Returns: Json }
      move_card: {
        Args: { from_card: string; to_card: string }
        Returns: undefined
      }
      my_account: { Args: never; Returns: Json }
      my_membership: { Args: never; Returns: Json }
      newest_cards: {
        Args: { before_at?: string; before_id?: string }
        Returns: Json
      }
      note_google_pass: {
        Args: { as_of?: string; pass_serial: string }
        Returns: undefined
      }
      open_pass: {
        Args: { pass_secret: string; pass_serial: string }
        Returns: Json
      }
      owned_business: { Args: never; Returns: string }
      pause_google_calls: { Args: { seconds: number }; Returns: undefined }
      queue_reminders: { Args: { from_shop?: string }; Returns: string }
      record_purchase: {
        Args: {
          business: string
          named?: string
          purchase: Json
          replaces?: string
        }
        Returns: Json
      }
      register_device: {
        Args: {
          device: string
          pass_secret: string
          pass_serial: string
          token: string
        }
        Returns: boolean
      }
      remove_card: { Args: { card_id: string }; Returns: undefined }
      rename_customer: {
        Args: { card_id: string; display_name: string }
        Returns: undefined
      }
      resend_pass: { Args: { card_id: string }; Returns: undefined }
      revoke_member: { Args: { member_id: string }; Returns: undefined }
      save_design: {
        Args: { changes: Json; edit: number; editor: string; expected?: Json }
        Returns: Json
      }
      save_reminder: {
        Args: { days: number; enabled: boolean; text: string }
        Returns: undefined
      }
      scan: {
        Args: {
          actions?: Json
          app_version?: string
          context?: Json
          cursor?: number
          cursor_tag?: string
          look_up?: string
          member_id?: string
          sent_at: string
          shop_tag?: string
        }
        Returns: Json
      }
      send_message: {
        Args: { card_id?: string; client_id: string; text: string }
        Returns: undefined
      }
      sent_message: { Args: { client_id: string }; Returns: Json }
      server_time: { Args: never; Returns: string }
      shop_activity: {
        Args: { before_at?: string; before_id?: string; member_id?: string }
        Returns: Json
      }
      shop_design: { Args: never; Returns: Json }
      support_report: {
        Args: { card_code?: string; refused_id?: string; shop_id: string }
        Returns: Json
      }
      take_google_call: {
        Args: { purpose: Database["public"]["Enums"]["google_purpose"] }
        Returns: number
      }
      tidy_closed_shops: { Args: never; Returns: Json }
      unregister_device: {
        Args: { device: string; pass_secret: string; pass_serial: string }
        Returns: undefined
      }
      unseen_doubles: { Args: never; Returns: Json }
      withdraw_offer: { Args: { message_id: string }; Returns: undefined }
    }
    Enums: {
      business_type:
        | "cafe"
        | "bakery"
        | "restaurant"
        | "takeaway"
        | "ice_cream"
        | "bar"
        | "hairdresser"
        | "barber"
        | "beauty"
        | "nails"
        | "other"
      card_platform: "apple" | "google"
      event_kind:
        | "stamp"
        | "redeem"
        | "offer"
        | "use_offer"
        | "adjust"
        | "move_out"
        | "move_in"
        | "remove"
      google_purpose: "bulk" | "stamp" | "enrolment"
      member_role: "owner" | "staff"
      message_kind: "broadcast" | "offer" | "reminder"
      message_status: "queued" | "sent" | "failed"
      offer_end: "used" | "withdrawn" | "lapsed"
      subscription_plan: "monthly" | "yearly"
      subscription_status: "trial" | "active" | "grace" | "expired"
    }
    CompositeTypes: {
      [_ in never]: never
    }
  }
}

type DatabaseWithoutInternals = Omit<Database, "__InternalSupabase">

type DefaultSchema = DatabaseWithoutInternals[Extract<keyof Database, "public">]

export type Tables<
  DefaultSchemaTableNameOrOptions extends
    | keyof (DefaultSchema["Tables"] & DefaultSchema["Views"])
    | { schema: keyof DatabaseWithoutInternals },
  TableName extends (DefaultSchemaTableNameOrOptions extends {
    schema: keyof DatabaseWithoutInternals
  }
    ? keyof (DatabaseWithoutInternals[DefaultSchemaTableNameOrOptions["schema"]]["Tables"] &
        DatabaseWithoutInternals[DefaultSchemaTableNameOrOptions["schema"]]["Views"])
    : never) = never,
> = DefaultSchemaTableNameOrOptions extends {
  schema: keyof DatabaseWithoutInternals
}
  ? (DatabaseWithoutInternals[DefaultSchemaTableNameOrOptions["schema"]]["Tables"] &
      DatabaseWithoutInternals[DefaultSchemaTableNameOrOptions["schema"]]["Views"])[TableName] extends {
      Row: infer R
    }
    ? R
    : never
  : DefaultSchemaTableNameOrOptions extends keyof (DefaultSchema["Tables"] &
        DefaultSchema["Views"])
    ? (DefaultSchema["Tables"] &
        DefaultSchema["Views"])[DefaultSchemaTableNameOrOptions] extends {
        Row: infer R
      }
      ? R
      : never
    : never

export type TablesInsert<
  DefaultSchemaTableNameOrOptions extends
    | keyof DefaultSchema["Tables"]
    | { schema: keyof DatabaseWithoutInternals },
  TableName extends (DefaultSchemaTableNameOrOptions extends {
    schema: keyof DatabaseWithoutInternals
  }
    ? keyof DatabaseWithoutInternals[DefaultSchemaTableNameOrOptions["schema"]]["Tables"]
    : never) = never,
> = DefaultSchemaTableNameOrOptions extends {
  schema: keyof DatabaseWithoutInternals
}
  ? DatabaseWithoutInternals[DefaultSchemaTableNameOrOptions["schema"]]["Tables"][TableName] extends {
      Insert: infer I
    }
    ? I
    : never
  : DefaultSchemaTableNameOrOptions extends keyof DefaultSchema["Tables"]
    ? DefaultSchema["Tables"][DefaultSchemaTableNameOrOptions] extends {
        Insert: infer I
      }
      ? I
      : never
    : never

export type TablesUpdate<
  DefaultSchemaTableNameOrOptions extends
    | keyof DefaultSchema["Tables"]
    | { schema: keyof DatabaseWithoutInternals },
  TableName extends (DefaultSchemaTableNameOrOptions extends {
    schema: keyof DatabaseWithoutInternals
  }
    ? keyof DatabaseWithoutInternals[DefaultSchemaTableNameOrOptions["schema"]]["Tables"]
    : never) = never,
> = DefaultSchemaTableNameOrOptions extends {
  schema: keyof DatabaseWithoutInternals
}
  ? DatabaseWithoutInternals[DefaultSchemaTableNameOrOptions["schema"]]["Tables"][TableName] extends {
      Update: infer U
    }
    ? U
    : never
  : DefaultSchemaTableNameOrOptions extends keyof DefaultSchema["Tables"]
    ? DefaultSchema["Tables"][DefaultSchemaTableNameOrOptions] extends {
        Update: infer U
      }
      ? U
      : never
    : never

export type Enums<
  DefaultSchemaEnumNameOrOptions extends
    | keyof DefaultSchema["Enums"]
    | { schema: keyof DatabaseWithoutInternals },
  EnumName extends (DefaultSchemaEnumNameOrOptions extends {
    schema: keyof DatabaseWithoutInternals
  }
    ? keyof DatabaseWithoutInternals[DefaultSchemaEnumNameOrOptions["schema"]]["Enums"]
    : never) = never,
> = DefaultSchemaEnumNameOrOptions extends {
  schema: keyof DatabaseWithoutInternals
}
  ? DatabaseWithoutInternals[DefaultSchemaEnumNameOrOptions["schema"]]["Enums"][EnumName]
  : DefaultSchemaEnumNameOrOptions extends keyof DefaultSchema["Enums"]
    ? DefaultSchema["Enums"][DefaultSchemaEnumNameOrOptions]
    : never

export type CompositeTypes<
  PublicCompositeTypeNameOrOptions extends
    | keyof DefaultSchema["CompositeTypes"]
    | { schema: keyof DatabaseWithoutInternals },
  CompositeTypeName extends (PublicCompositeTypeNameOrOptions extends {
    schema: keyof DatabaseWithoutInternals
  }
    ? keyof DatabaseWithoutInternals[PublicCompositeTypeNameOrOptions["schema"]]["CompositeTypes"]
    : never) = never,
> = PublicCompositeTypeNameOrOptions extends {
  schema: keyof DatabaseWithoutInternals
}
  ? DatabaseWithoutInternals[PublicCompositeTypeNameOrOptions["schema"]]["CompositeTypes"][CompositeTypeName]
  : PublicCompositeTypeNameOrOptions extends keyof DefaultSchema["CompositeTypes"]
    ? DefaultSchema["CompositeTypes"][PublicCompositeTypeNameOrOptions]
    : never

export const Constants = {
  public: {
    Enums: {
      business_type: [
        "cafe",
        "bakery",
        "restaurant",
        "takeaway",
        "ice_cream",
        "bar",
        "hairdresser",
        "barber",
        "beauty",
        "nails",
        "other",
      ],
      card_platform: ["apple", "google"],
      event_kind: [
        "stamp",
        "redeem",
        "offer",
        "use_offer",
        "adjust",
        "move_out",
        "move_in",
        "remove",
      ],
      google_purpose: ["bulk", "stamp", "enrolment"],
      member_role: ["owner", "staff"],
      message_kind: ["broadcast", "offer", "reminder"],
      message_status: ["queued", "sent", "failed"],
      offer_end: ["used", "withdrawn", "lapsed"],
      subscription_plan: ["monthly", "yearly"],
      subscription_status: ["trial", "active", "grace", "expired"],
    },
  },
} as const
