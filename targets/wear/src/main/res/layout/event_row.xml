<LinearLayout xmlns:android="http://schemas.android.com/apk/res/android"
  android:layout_width="match_parent"
  android:layout_height="wrap_content"
  android:gravity="center"
  android:orientation="vertical"
  android:paddingBottom="12dp"
  android:screenReaderFocusable="true">

  <TextView
    android:id="@+id/title"
    android:layout_width="wrap_content"
    android:layout_height="wrap_content"
    android:ellipsize="end"
    android:gravity="center"
    android:maxLines="2"
    android:textColor="#FCFCFC"
    android:textSize="15sp" />

  <TextView
    android:id="@+id/day_count"
    android:layout_width="wrap_content"
    android:layout_height="wrap_content"
    android:fontFamily="serif"
    android:textColor="#FCFCFC"
    android:textSize="20sp" />

  <TextView
    android:id="@+id/date"
    android:layout_width="wrap_content"
    android:layout_height="wrap_content"
    android:textColor="#A1A1AA"
    android:textSize="12sp" />
</LinearLayout>
